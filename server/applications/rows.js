import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { isoTime } from '../../rules/schemas/replies.js';
import { toIso } from '../../rules/time.js';
import { ownCafeSchema } from '../cafes/replies.js';

export const applicationReplySchema = z.object({
  id: z.string(),
  userId: z.string(),
  cafeDraft: ownCafeSchema.omit({ id: true, status: true }),
  taxNumber: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  rejectReason: z.string().nullable(),
  reviewedAt: isoTime.nullable(),
  createdAt: isoTime,
});

/** The row for an application that passed `applicationSchema`. */
export const newApplicationRow = ({ cafeDraft, taxNumber }, userId, now) => ({
  id: randomUUID(),
  userId,
  cafeDraft: JSON.stringify(cafeDraft),
  taxNumber,
  status: 'pending',
  rejectReason: null,
  reviewedAt: null,
  createdAt: now,
});

export const toApplication = (row) => ({
  id: row.id,
  userId: row.userId,
  cafeDraft: { hours: null, photoUrl: null, ...JSON.parse(row.cafeDraft) },
  taxNumber: row.taxNumber,
  status: row.status,
  rejectReason: row.rejectReason,
  reviewedAt: toIso(row.reviewedAt),
  createdAt: toIso(row.createdAt),
});
