const { parseArgs } = require('node:util');
const { version } = require('./package.json');

const APP_ID = 'app.cafedeals.mobile';
const NAMES = { en: 'Cafe Deals', tr: 'Kafe Fırsatları' };
const ICON = './assets/icon.png';
const ORANGE = '#FF9900';
const NIGHT = '#121212';

const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription: 'Your position shows the nearest deals and the walk to each.',
    NSCameraUsageDescription: 'The camera scans customers’ codes at the till.',
    NSPhotoLibraryUsageDescription: 'Choose a photo of your café.',
  },
  tr: {
    NSLocationWhenInUseUsageDescription: 'Konumun, en yakın fırsatları ve yürüme sürelerini gösterir.',
    NSCameraUsageDescription: 'Kamera, kasada müşteri kodlarını tarar.',
    NSPhotoLibraryUsageDescription: 'Kafenin bir fotoğrafını seç.',
  },
};
const cameraPermission = REASONS.en.NSCameraUsageDescription;

// Expo's template and the libraries bring these. Android's photo picker needs no access to storage.
const UNUSED_ON_ANDROID = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** The platform whose native project Expo's command is about to write: ios, android, all, or null. */
function platformInBuild() {
  const options = { platform: { type: 'string', short: 'p' } };
  const { positionals, values } = parseArgs({ options, strict: false });
  const command = positionals[0] ?? '';
  if (command === 'prebuild') return values.platform ?? 'all';
  return command.startsWith('run:') ? command.slice('run:'.length) : null;
}

const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// Checked here and not in a plugin, which would stop with half a project written.
const platform = platformInBuild();
if (platform && platform !== 'ios' && !mapsKey)
  throw new Error('Set GOOGLE_MAPS_API_KEY: without it, the map crashes on Android.');
if (platform && !/^https?:\/\/\w/.test(serverUrl))
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, such as https://deals.example.com.");

// The phones hand only https links to an app.
const linkHost = serverUrl.startsWith('https://') ? new URL(serverUrl).hostname : undefined;
const sharedLinks = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: ['/deal/', '/cafe/'].map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
};

const localeOf = (language) => ({
  ios: { ...REASONS[language], CFBundleDisplayName: NAMES[language] },
  android: { app_name: NAMES[language] },
});

module.exports = {
  name: NAMES.en,
  slug: 'cafe-deals',
  version,
  scheme: 'cafedeals',
  icon: ICON,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { en: localeOf('en'), tr: localeOf('tr') },
  ios: { bundleIdentifier: APP_ID, associatedDomains: linkHost && [`applinks:${linkHost}`] },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/themed-icon.png',
      backgroundColor: ORANGE,
    },
    blockedPermissions: UNUSED_ON_ANDROID.map((name) => `android.permission.${name}`),
    intentFilters: linkHost && [sharedLinks],
  },
  web: { bundler: 'metro', output: 'single', favicon: ICON },
  // Each `false` keeps out a permission that the plugin would add by default.
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: ORANGE,
        dark: { image: './assets/splash-dark.png', backgroundColor: NIGHT },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: REASONS.en.NSPhotoLibraryUsageDescription,
        cameraPermission,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ORANGE }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};
