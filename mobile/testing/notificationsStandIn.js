// Stands in for expo-notifications: one phone's permission and tray, which a test sets and reads.

const listeners = new Set();

export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    access: { granted: false, canAskAgain: true },
    allowsWhenAsked: true,
    timesAsked: 0,
    token: 'device-token',
    channels: [],
    tray: [],
    lastTap: null,
  });
}

export function tap(request) {
  phone.lastTap = { notification: { request } };
  listeners.forEach((listener) => listener(phone.lastTap));
}

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async (id) => phone.channels.push(id);
export const getPermissionsAsync = async () => phone.access;
export const scheduleNotificationAsync = async (request) => phone.tray.push(request);
export const dismissAllNotificationsAsync = async () => phone.tray.splice(0);
export const getLastNotificationResponse = () => phone.lastTap;

export function clearLastNotificationResponse() {
  phone.lastTap = null;
}

export async function requestPermissionsAsync() {
  phone.timesAsked += 1;
  phone.access = { granted: phone.allowsWhenAsked, canAskAgain: true };
  return phone.access;
}

export async function getDevicePushTokenAsync() {
  if (!phone.token) throw new Error('Push notifications are not available in this build');
  return { data: phone.token };
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
