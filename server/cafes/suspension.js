import { cancelOpenCodes } from '../codes/release.js';
import { recordChange } from '../live/changes.js';

async function setStatus(tx, cafeId, status) {
  await tx.updateTable('cafes').set({ status }).where('id', '=', cafeId).execute();
  await recordChange(tx, 'cafe', cafeId);
}

/** Takes a café off the map and cancels its open codes. Its offers keep their status. */
export async function suspendCafe(tx, cafeId) {
  await setStatus(tx, cafeId, 'suspended');
  await cancelOpenCodes(tx, { cafeId });
}

export const reinstateCafe = (tx, cafeId) => setStatus(tx, cafeId, 'active');
