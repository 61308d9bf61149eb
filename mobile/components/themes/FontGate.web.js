import { loadAsync } from 'expo-font';
import { FONTS } from './fonts';

// Asked for now, they arrive while the first screen is being rendered. Without them, text is in the browser's own.
loadAsync(FONTS).catch(() => {});

/** A browser waits for no font: it swaps each in when it arrives. */
export const FontGate = ({ children }) => children;
