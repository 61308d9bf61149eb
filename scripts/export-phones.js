import { runExpo } from './expo.js';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

// Metro's cache would keep an earlier EXPO_PUBLIC_API_URL.
runExpo([
  'export',
  '--clear',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist-phones',
  ...bytecode,
]);
