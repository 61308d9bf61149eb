import 'dayjs/locale/tr';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { translations } from './translations';

const preferred = getLocales().find(({ languageCode }) => languageCode in translations);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: preferred?.languageCode ?? 'en',
  fallbackLng: 'en',
  resources: { en: { translation: translations.en }, tr: { translation: translations.tr } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

// A screen reader picks its voice by this.
if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
