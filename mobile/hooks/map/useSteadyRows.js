import { useEffect, useRef, useState } from 'react';

/** Long enough for a tap to land and for a second to follow a scroll. */
const LET_GO_MS = 700;

/**
 * Holds the rows as they are while a finger is on them, so that none moves from under it.
 * A new `subject` (the user asked for something else) lets go at once. Spread `touchProps` on the list.
 */
export function useSteadyRows(rows, subject) {
  const [held, setHeld] = useState(null);
  const timer = useRef(null);
  const isFingerDown = useRef(false);
  useEffect(() => () => clearTimeout(timer.current), []);

  const hold = () => {
    clearTimeout(timer.current);
    setHeld((current) => (current?.subject === subject ? current : { rows, subject }));
  };
  const letGoSoon = () => {
    clearTimeout(timer.current);
    if (!isFingerDown.current) timer.current = setTimeout(() => setHeld(null), LET_GO_MS);
  };
  const press = () => {
    isFingerDown.current = true;
    hold();
  };
  const lift = () => {
    isFingerDown.current = false;
    letGoSoon();
  };

  return {
    rows: held?.subject === subject && held.rows.length > 0 ? held.rows : rows,
    touchProps: { onTouchStart: press, onTouchEnd: lift, onTouchCancel: lift },
    // A scroll takes the touch over, and goes on after the finger has left.
    onScroll() {
      hold();
      letGoSoon();
    },
  };
}
