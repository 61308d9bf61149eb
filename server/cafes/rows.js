import { randomUUID } from 'node:crypto';

/** The row for a café that passed `cafeSchema`. */
export const newCafeRow = (cafe, ownerId, now) => ({
  id: cafe.id ?? randomUUID(),
  ownerId,
  name: cafe.name,
  address: cafe.address,
  lat: cafe.lat,
  lon: cafe.lon,
  phone: cafe.phone,
  paymentOptions: JSON.stringify(cafe.paymentOptions),
  hours: cafe.hours == null ? null : JSON.stringify(cafe.hours),
  photoUrl: cafe.photoUrl ?? null,
  status: cafe.status ?? 'active',
  createdAt: now,
});

export const toPublicCafe = (row) => ({
  id: row.id,
  name: row.name,
  address: row.address,
  lat: row.lat,
  lon: row.lon,
  paymentOptions: JSON.parse(row.paymentOptions),
  hours: JSON.parse(row.hours),
  photoUrl: row.photoUrl,
  ...(row.status === 'suspended' && { status: row.status }),
});

/** What the owner sees of their own café. */
export const toOwnCafe = (row) => ({ ...toPublicCafe(row), phone: row.phone, status: row.status });
