import { offsetPoint } from '../../rules/geo.js';
import { MODA } from '../../server/testing/seeds.js';
import { signedInAs } from './signIn.js';

export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });

/** A café four minutes away with five lattes on offer, and a customer whose phone `open(path)` opens. */
export async function customerScene(server, openApp, { cafe: cafeFields, offer: offerFields } = {}) {
  const cafe = await server.addCafe({ ...offsetPoint(MODA, { north: 220 }), ...cafeFields });
  const offer = await server.addOffer(cafe, { totalUses: 5, ...offerFields });
  const user = await server.addUser({ email: 'deniz@example.com' });
  return {
    cafe,
    offer,
    user,
    open: (path = `/deal/${offer.id}`, options = {}) =>
      openApp(path, { ...signedInAs(server, user), ...options }),
    claim: async (as = user) => (await server.call('POST', `/offers/${offer.id}/claim`, { as })).body.code,
    redeem: (value) => server.call('POST', '/codes/redeem', { as: cafe.owner, body: { value } }),
    follow: ({ id } = cafe) => server.call('PUT', `/favourites/${id}`, { as: user }),
    remainingUses: async () => (await server.call('GET', `/offers/${offer.id}`)).body.offer.remainingUses,
  };
}

/** For `prepare`: passes the app's socket through, and lets the test wait for it, cut it and restore it. */
export function socketSwitch() {
  let isCut = false;
  let current;
  let greet;
  return {
    greeted: new Promise((resolve) => (greet = resolve)),
    prepare: (page) =>
      page.routeWebSocket(/socket\.io/, (socket) => {
        if (isCut) return socket.close();
        current = socket;
        return socket.connectToServer().onMessage((message) => {
          socket.send(message);
          if (message.includes('changed')) greet();
        });
      }),
    async cut() {
      isCut = true;
      await current.close();
    },
    restore() {
      isCut = false;
    },
  };
}

/** Everything that the app has saved on the device, as one text. */
export const savedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Finds the scene's café among the favourites in `savedText`. */
export const SAVED_FAVOURITE = /cafe-deals\.favourites[^}]*Martı Kahve/;
