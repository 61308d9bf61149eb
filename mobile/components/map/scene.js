import { LIST_LIMIT } from '../../../rules/offers.js';
import { countByCategory, entriesOf, nearestMatching } from './entries';
import { narrowPins, subtractCounts, tallyPins, totalOf } from './pins';

const EMPTY_SCENE = { rows: [], pins: [], counts: null, total: 0, isExact: false, areCountsExact: false };

const filterNames = (reply) => Object.keys(reply.filters);

/** Whether the reply holds everything that these filters let through, up to its cut. */
const covers = (reply, filters) =>
  filterNames(reply).every((name) => !reply.filters[name] || reply.filters[name] === filters[name]);

const differsOnlyInCategory = (reply, filters) =>
  filterNames(reply).every((name) => name === 'category' || reply.filters[name] === filters[name]);

const isUncut = (reply) => reply.offers.length < LIST_LIMIT || reply.total === reply.offers.length;

const isSameView = (a, b) => Boolean(a && b) && a.box.every((edge, index) => edge === b.box[index]);

/** The reply's entries that have ended, closed or fallen out of reach since it was made. */
function droppedFrom(reply, context) {
  const entries = entriesOf(reply);
  const kept = new Set(
    nearestMatching(entries, { ...context, filters: { ...context.filters, category: null } }),
  );
  return entries.filter((entry) => !kept.has(entry));
}

/** Each chip's count: the server's where it has answered these filters, else of what is loaded. */
function chipCounts(replies, rows, context) {
  const { filters, isOffline } = context;
  const answered = !isOffline && replies.find((reply) => differsOnlyInCategory(reply, filters));
  if (answered)
    return { counts: subtractCounts(answered.counts, droppedFrom(answered, context)), areCountsExact: true };

  const anyCategory = { ...filters, category: null };
  const widest = replies.find((reply) => covers(reply, anyCategory));
  const counts = countByCategory(nearestMatching(entriesOf(widest), { ...context, filters: anyCategory }));
  if (filters.category) counts[filters.category] = rows.length;
  return { counts, areCountsExact: Boolean(widest) && isUncut(widest) };
}

/**
 * What the map screen shows, worked out from the replies at hand: the view's `unfiltered` one and the
 * latest `filtered` one, either of which may be missing or of an earlier view.
 *
 * `isExact` says that the rows are all that the server would list. Until then they are the nearest of them.
 */
export function buildScene({ unfiltered, filtered, view, ...context }) {
  const { filters, isOffline } = context;
  const isFilteredBehind = isSameView(unfiltered?.view, view) && !isSameView(filtered?.view, view);
  const replies = [!isFilteredBehind && filtered, unfiltered].filter(Boolean);
  const reply = replies.find((candidate) => covers(candidate, filters));
  if (!reply) return EMPTY_SCENE;

  const rows = nearestMatching(entriesOf(reply), context);
  const hasServerPins = !isOffline && differsOnlyInCategory(reply, filters);
  const pins = hasServerPins
    ? narrowPins(reply.pins, { category: filters.category, dropped: droppedFrom(reply, context) })
    : tallyPins(reply.pins, rows);
  const { counts, areCountsExact } = chipCounts(replies, rows, context);
  const isAnswered = hasServerPins && reply.filters.category === filters.category;
  return {
    rows,
    pins,
    counts,
    areCountsExact,
    total: Math.max(rows.length, totalOf(counts, filters.category)),
    isExact: isSameView(reply.view, view) && (isAnswered || isUncut(reply)),
    answeredAt: reply.now,
  };
}
