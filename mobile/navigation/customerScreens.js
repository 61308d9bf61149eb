/** Each is { name, path, component, titleKey, icon: [outline, solid] }. */
export const customerTabs = [];

/** Each is { name, path, component }. */
export const customerScreens = [];

/** Counts to show on tabs, by the tab's name. */
export const useTabBadges = () => ({});

/** What must run for as long as the app does. `navigation` is the container's ref. */
export function useCustomerServices() {}
