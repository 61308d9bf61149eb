const BROWSER_DEFAULT_PIXELS = 16;

/** react-native-web sizes text in pixels, which would ignore the browser's own text size. */
export const TYPE_FACTOR =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PIXELS;

export const useTextScale = () => TYPE_FACTOR;
