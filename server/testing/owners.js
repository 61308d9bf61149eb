import sharp from 'sharp';
import { MODA } from './seeds.js';

/** A valid body for `POST /applications`. `cafeDraft` holds fields that replace its defaults. */
export const applicationBody = ({ taxNumber = '4540536920', ...cafeDraft } = {}) => ({
  taxNumber,
  cafeDraft: {
    ...MODA,
    name: 'Köz Ocağı',
    address: 'Bahariye Caddesi 7, Kadıköy',
    phone: '0216 345 00 00',
    paymentOptions: ['cash', 'meal_card'],
    ...cafeDraft,
  },
});

export function uploadPhoto(server, user, bytes) {
  const body = new FormData();
  body.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return server.call('POST', '/photos', { as: user, body });
}

/** A sharp image of one colour, to be given a format. */
export function plainImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: '#A85400' } });
}
