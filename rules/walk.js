// Streets are longer than the straight line.
const DETOUR_FACTOR = 1.3;
const METRES_PER_MINUTE = 80;
const LAST_LABELLED_MINUTE = 60;
const WHOLE_KILOMETRES_FROM = 10;

export function walkMinutes(metres) {
  return Math.max(1, Math.ceil((metres * DETOUR_FACTOR) / METRES_PER_MINUTE));
}

/** The straight-line distance that this many minutes cover. */
export function walkRadiusMetres(minutes) {
  return (minutes * METRES_PER_MINUTE) / DETOUR_FACTOR;
}

/** "3.7", and from 10 km "12". */
export function kilometresText(metres) {
  const tenths = Math.round(metres / 100) / 10;
  return tenths < WHOLE_KILOMETRES_FROM ? tenths.toFixed(1) : String(Math.round(metres / 1000));
}

/** What to show for a walk: minutes up to an hour, then the straight-line kilometres. */
export function walkLabel(metres) {
  const minutes = walkMinutes(metres);
  return minutes <= LAST_LABELLED_MINUTE
    ? { unit: 'min', amount: String(minutes) }
    : { unit: 'km', amount: kilometresText(metres) };
}
