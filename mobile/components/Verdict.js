import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './themes/theme';
import { TONES } from './themes/tones';

/** What became of a code: large and coloured, to be read from arm's length. */
export function Verdict({ tone, icon, title, detail, style }) {
  const { fill, ink } = TONES[tone];
  const backgroundColor = useTheme().colors[fill];
  return (
    <View accessible role="alert" style={[useStyles().verdict, { backgroundColor }, style]}>
      <Icon name={icon} size={64} color={ink} />
      <Text variant="title" color={ink} maxScale={1.5} centred>
        {title}
      </Text>
      {detail && (
        <Text variant="small" color={ink} centred>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  verdict: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
  },
}));
