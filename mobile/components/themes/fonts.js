import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { FontDisplay } from 'expo-font';

const swapped = (uri) => ({ uri, display: FontDisplay.SWAP });

export const FONTS = {
  KanitRegular: swapped(require('@expo-google-fonts/kanit/400Regular/Kanit_400Regular.ttf')),
  KanitMedium: swapped(require('@expo-google-fonts/kanit/500Medium/Kanit_500Medium.ttf')),
  KanitSemiBold: swapped(require('@expo-google-fonts/kanit/600SemiBold/Kanit_600SemiBold.ttf')),
  // An icon that mounts before its font is asked for renders twice, and moves what is beside it.
  ...MaterialCommunityIcons.font,
};
