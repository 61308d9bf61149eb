import { FlashList } from '@shopify/flash-list';

// Left on, it would keep a nearer row that arrives out of sight above the first.
const NO_ANCHORING = { disabled: true };

/** A list that mounts only the rows in sight or near it. It takes the props that FlatList and FlashList share. */
export const WindowedList = (props) => <FlashList maintainVisibleContentPosition={NO_ANCHORING} {...props} />;
