import { z } from 'zod';
import { CAFE_STATUSES } from '../../rules/cafes.js';
import { publicCafeSchema } from '../../rules/schemas/replies.js';

export const ownCafeSchema = publicCafeSchema.extend({ phone: z.string(), status: z.enum(CAFE_STATUSES) });
