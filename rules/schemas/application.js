// The package's root would bring every country's numbers into the app.
import { validate as validateTckn } from 'stdnum/lib/cjs/tr/tckimlik.js';
import { validate as validateVkn } from 'stdnum/lib/cjs/tr/vkn.js';
import { z } from 'zod';
import { cafeSchema } from './cafe.js';
import { lineOfText } from './fields.js';
import { PROBLEMS } from './problems.js';

export const MAX_REASON_LENGTH = 300;

const isTaxNumber = (digits) =>
  /^\d+$/.test(digits) && (validateVkn(digits).isValid || validateTckn(digits).isValid);

/** A company's VKN, or a sole trader's identity number. */
export const taxNumberField = z
  .string(PROBLEMS.taxNumber)
  .overwrite((text) => text.replace(/[\s.-]/g, ''))
  .refine(isTaxNumber, PROBLEMS.taxNumber);

export const applicationSchema = z.object({ cafeDraft: cafeSchema, taxNumber: taxNumberField });

export const rejectionSchema = z.object({ reason: lineOfText(MAX_REASON_LENGTH) });
