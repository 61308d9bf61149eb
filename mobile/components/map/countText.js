/** A count that the server has yet to complete is "12+". Offline, it counts what is saved. */
export const countText = (count, { areCountsExact, isOffline }) =>
  areCountsExact || isOffline ? String(count) : `${count}+`;
