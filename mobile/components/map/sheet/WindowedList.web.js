import { FlatList, InteractionManager } from 'react-native';

// FlashList recycles its rows in any order. A phone's screen reader goes by where they lie, but a browser's,
// and the Tab key, go by their order in the page, which FlatList keeps.

// Without a deadline FlatList adds rows only when the browser is idle, which a busy one may not be for a long time.
InteractionManager.setDeadline(50);

/** These stay mounted wherever the list is scrolled to. They fill the resting sheet. */
const FIRST_ROWS = 4;
/** In heights of the list: what is in sight, and half as much on either side. */
const WINDOW = 2;
/** FlatList leaves no room for rows that it has never measured, which would cut a fling short. */
const LEAST_ROW_HEIGHT = 88;

export const WindowedList = (props) => (
  <FlatList
    initialNumToRender={FIRST_ROWS}
    windowSize={WINDOW}
    contentContainerStyle={{ minHeight: props.data.length * LEAST_ROW_HEIGHT }}
    {...props}
  />
);
