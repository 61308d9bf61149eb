export { createLocalPushService as createPushService } from './localPushService';
