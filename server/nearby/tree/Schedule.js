import { openingState } from '../../../rules/hours.js';

/** One week of opening hours, shared by the cafés that keep it, so that each change is worked out once. */
export class Schedule {
  isOpen = false;
  /** `isOpen` holds from `since` to just before this. */
  until = -Infinity;
  #since = Infinity;
  /** Parsed, it would take four times the memory, and it is read only a few times a day. */
  #hoursJson;

  constructor(hoursJson) {
    this.#hoursJson = hoursJson;
  }

  moveTo(now) {
    if (now >= this.#since && now < this.until) return;
    const state = openingState(JSON.parse(this.#hoursJson), now);
    this.isOpen = state?.open ?? false;
    this.#since = now;
    this.until = state?.changesAt ?? Infinity;
  }
}
