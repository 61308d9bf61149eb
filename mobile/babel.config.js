// A browser runs worklets as plain functions, so it needs no copy of their source for a second thread.
const WEB = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [
    ['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }],
  ],
};
const PHONES = { presets: ['babel-preset-expo'] };

module.exports = (api) => (api.caller((caller) => caller?.platform === 'web') ? WEB : PHONES);
