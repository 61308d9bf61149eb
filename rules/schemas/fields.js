import { z } from 'zod';
import { PROBLEMS } from './problems.js';

// PostgreSQL cannot store NUL, and neither database a lone surrogate.
const UNSHOWABLE = /[\p{Cc}\p{Cs}]/u;

// Later than this, a time has no four-digit year to be written back with.
const LAST_TIME = Date.parse('9999-12-31T23:59:59.999Z');

export const tidyLine = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** One line of a person's text, with its spacing tidied. */
export const lineOfText = (maxLength) =>
  z
    .string(PROBLEMS.required)
    .overwrite(tidyLine)
    .min(1, PROBLEMS.required)
    .max(maxLength, PROBLEMS.tooLong)
    .refine((text) => !UNSHOWABLE.test(text), PROBLEMS.controlCharacters);

export const idField = z.string(PROBLEMS.id).regex(/^[\w-]{1,64}$/, PROBLEMS.id);

export const emailField = z
  .string(PROBLEMS.email)
  // A Turkish keyboard capitalises i as İ, which lower-cases to two characters.
  .overwrite((text) => text.trim().replaceAll('İ', 'i').toLowerCase())
  .max(254, PROBLEMS.tooLong)
  .regex(z.regexes.email, PROBLEMS.email);

/** ISO 8601 text in, epoch milliseconds out. */
export const timeField = z.iso
  .datetime({ offset: true, error: PROBLEMS.time })
  .transform((text) => Date.parse(text))
  .pipe(z.number(PROBLEMS.time).min(0).max(LAST_TIME));

export const latitudeField = z.number(PROBLEMS.latitude).min(-90).max(90);
export const longitudeField = z.number(PROBLEMS.longitude).min(-180).max(180);
