import { showMessage } from '../components/Toasts';
import { i18n } from '../config/i18n';

export const pushTitle = (notification) => i18n.t('pushes.newDeal', { cafe: notification.title });

/** The PushService that needs no system notifications: a push is a message inside the running app. */
export function createLocalPushService() {
  const handlers = new Set();
  const registrations = [];
  const emitNewOffer = (offerId) => handlers.forEach((handler) => handler(offerId));

  return {
    registrations,
    emitNewOffer,
    start: async () => true,
    stop: async () => {},
    deviceToken: async () => null,

    async register(token) {
      registrations.push(token);
    },

    onOpen(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    async show(notification) {
      showMessage(pushTitle(notification), {
        detail: notification.body,
        icon: 'bell-ring-outline',
        onPress: () => emitNewOffer(notification.offerId),
      });
    },
  };
}
