import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const swapped = (uri) => ({ uri, display: FontDisplay.SWAP });

const FONTS = {
  KanitRegular: swapped(require('@expo-google-fonts/kanit/400Regular/Kanit_400Regular.ttf')),
  KanitMedium: swapped(require('@expo-google-fonts/kanit/500Medium/Kanit_500Medium.ttf')),
  KanitSemiBold: swapped(require('@expo-google-fonts/kanit/600SemiBold/Kanit_600SemiBold.ttf')),
};

/** A phone has the fonts at hand and must load them first. A browser swaps them in when they arrive. */
export function FontGate({ children }) {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error || Platform.OS === 'web' ? children : null;
}
