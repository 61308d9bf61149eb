import { MAX_HEADER_SCALE } from '../navigation/layout';
import { Text } from './Text';

const FILL = { flex: 1 };

/** The title between a header's buttons. However long it is, it leaves them and the page their room. */
export function HeaderTitle({ style, ...text }) {
  return (
    <Text
      role="heading"
      variant="heading"
      numberOfLines={2}
      maxScale={MAX_HEADER_SCALE}
      style={[FILL, style]}
      {...text}
    />
  );
}
