import parsePhoneNumber from 'libphonenumber-js/min';
import { z } from 'zod';
import { PAYMENT_OPTIONS } from '../cafes.js';
import { WEEKDAYS } from '../hours.js';
import { latitudeField, lineOfText, longitudeField } from './fields.js';
import { PROBLEMS } from './problems.js';

export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;
const MAX_SPANS_A_DAY = 4;

const clockTimeField = z.string(PROBLEMS.clockTime).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

export const hoursSchema = z.partialRecord(
  z.enum(WEEKDAYS),
  z.array(z.tuple([clockTimeField, clockTimeField])).max(MAX_SPANS_A_DAY),
);

/** A number as people write it in, E.164 out. */
export const phoneField = z
  .string(PROBLEMS.phone)
  .max(40)
  .transform((text, context) => {
    const phone = parsePhoneNumber(text.trim(), { defaultCountry: 'TR', extract: false });
    // Turkey allows several lengths, so only its numbering plan catches a missing digit.
    if (phone?.countryCallingCode === '90' ? phone.isValid() : phone?.isPossible()) return phone.number;
    context.addIssue(PROBLEMS.phone);
    return z.NEVER;
  });

export const cafeSchema = z.object({
  name: lineOfText(MAX_NAME_LENGTH),
  address: lineOfText(MAX_ADDRESS_LENGTH),
  lat: latitudeField,
  lon: longitudeField,
  phone: phoneField,
  paymentOptions: z
    .array(z.enum(PAYMENT_OPTIONS), PROBLEMS.paymentOptions)
    .min(1)
    .transform((chosen) => PAYMENT_OPTIONS.filter((option) => chosen.includes(option))),
  hours: hoursSchema.nullish(),
  // Only our own photos: another host's picture would tell that host who is looking.
  photoUrl: z
    .string()
    .regex(/^\/photos\/[\w-]{1,64}$/)
    .nullish(),
});

/** The name and the place are what a reviewer approved, so changing them is refused. */
export const cafeChangesSchema = cafeSchema
  .pick({ phone: true, paymentOptions: true, hours: true, photoUrl: true })
  .partial()
  .strict();
