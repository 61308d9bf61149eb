import { useFonts } from 'expo-font';
import { FONTS } from './fonts';

/** A phone has the fonts at hand, and must load them first. */
export function FontGate({ children }) {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error ? children : null;
}
