const APP_ID = 'app.cafedeals.mobile';
const ICON = './assets/icon.png';
const ORANGE = '#FF9900';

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

const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const buildsAndroid =
  process.argv.includes('run:android') ||
  (process.argv.includes('prebuild') && !process.argv.includes('ios'));
if (buildsAndroid && !mapsKey)
  throw new Error('Set GOOGLE_MAPS_API_KEY: without it, the map crashes on Android.');

module.exports = {
  name: 'Cafe Deals',
  slug: 'cafe-deals',
  version: '1.0.0',
  scheme: 'cafedeals',
  icon: ICON,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: {
    en: { ios: REASONS.en },
    tr: { ios: { ...REASONS.tr, CFBundleDisplayName: 'Kafe Fırsatları' } },
  },
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, adaptiveIcon: { foregroundImage: ICON, backgroundColor: ORANGE } },
  web: { bundler: 'metro', output: 'single', favicon: ICON },
  // Each `false` keeps out a permission that the plugin would add by default.
  plugins: [
    ['expo-splash-screen', { image: ICON, imageWidth: 200, backgroundColor: ORANGE }],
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
    'expo-notifications',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};
