import { View } from 'react-native';
import { Text } from './Text';

/** Rows that belong together, under a heading if they have a `title`. */
export function Section({ title, children }) {
  return (
    <View>
      {title && (
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
