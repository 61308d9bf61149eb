import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../config/server';
import { Icon } from '../Icon';
import { useTheme } from '../themes/theme';
import { CATEGORY_ICONS } from './categoryIcons';

const ICON_SIZES = { thumbnail: 36, large: 104 };

/** Fills its parent with the café's photo, over a tinted category icon that stands in for it. */
export function Picture({ photoUrl, category = 'coffee', size = 'thumbnail' }) {
  const tint = useTheme().colors.category[category];
  const uri = photoUrl && `${SERVER_URL}${photoUrl}${size === 'thumbnail' ? '?size=thumbnail' : ''}`;
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: tint.fill }]}>
      <Icon name={CATEGORY_ICONS[category]} size={ICON_SIZES[size]} color={tint.icon} />
      {uri && <Image alt="" source={{ uri }} recyclingKey={uri} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
