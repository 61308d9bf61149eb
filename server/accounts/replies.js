import { z } from 'zod';
import { isoTime } from '../../rules/schemas/replies.js';
import { toIso } from '../../rules/time.js';

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  role: z.enum(['customer', 'owner', 'admin']),
  notifyEnabled: z.boolean(),
  pushToken: z.string().nullable(),
  createdAt: isoTime,
});

export const toPublicUser = (row) => ({
  id: row.id,
  email: row.email,
  role: row.role,
  notifyEnabled: row.notifyEnabled === 1,
  pushToken: row.pushToken,
  createdAt: toIso(row.createdAt),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const toPublicSession = ({ token, user }) => ({ token, user: toPublicUser(user) });

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
