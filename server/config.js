import { z } from 'zod';
import { emailField, latitudeField, longitudeField } from '../rules/schemas/fields.js';
import { OperatorError } from './OperatorError.js';

const ISTANBUL = { city: 'İstanbul', lat: 41.0082, lon: 28.9784 };

// Digits only: `Number` would read a price of "499.00" as 499 kuruş, and "12.000" as 12.
const wholeNumber = (min, max) =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && min <= Number(text) && Number(text) <= max,
      `must be a whole number from ${min} to ${max}, in digits only`,
    )
    .transform(Number);

const commaList = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const cityField = commaList
  .pipe(
    z.tuple(
      [
        z.string(),
        z.string().transform(Number).pipe(latitudeField),
        z.string().transform(Number).pipe(longitudeField),
      ],
      'must be name,lat,lon',
    ),
  )
  .transform(([city, lat, lon]) => ({ city, lat, lon }));

const proxyField = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges')
  .refine((range) => !range.endsWith('/0'), 'must not be every address');

const settingsSchema = z.object({
  DATABASE_URL: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  BILLING: z.literal('local', 'must be "local", or left unset').optional(),
  PLAN_PRICE: wholeNumber(1, 100_000_00).default(499_00),
  SUPPORT_EMAIL: emailField.optional(),
  TRUST_PROXY: commaList.pipe(z.array(proxyField)).optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(12_000),
  DEFAULT_CITY: cityField.default(ISTANBUL),
  APPLE_CLIENT_IDS: commaList.default([]),
  GOOGLE_CLIENT_IDS: commaList.default([]),
});

/** The settings, under their environment names. An empty value counts as unset. */
export function readConfig(env) {
  const given = Object.keys(settingsSchema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(`${error.issues[0].path[0]}: ${error.issues[0].message}`);
  return data;
}
