import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Turkey keeps UTC+3 all year. */
export const TURKEY_OFFSET = 3 * HOUR;

/** Times are epoch milliseconds in the server and ISO text in replies; the rules take either. */
export const toMillis = (time) => (typeof time === 'number' ? time : Date.parse(time));

export const toIso = (millis) => (millis == null ? null : new Date(millis).toISOString());

/** Turkey's wall clock, for formatting only. Shifting UTC keeps the device's own summer time out. */
export const turkeyClock = (time) => dayjs.utc(toMillis(time) + TURKEY_OFFSET);

/** Days since 1970-01-01 in Turkey. */
export const turkeyDayNumber = (time) => Math.floor((toMillis(time) + TURKEY_OFFSET) / DAY);

export const startOfTurkeyDay = (time) => turkeyDayNumber(time) * DAY - TURKEY_OFFSET;
