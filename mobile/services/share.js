import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { SERVER_URL } from '../config/server';

/** Resolves to 'shared', or to 'copied' in a browser that has no share sheet. */
export async function shareOffer(offerId, text) {
  const url = `${SERVER_URL}/deal/${offerId}`;
  if (Platform.OS === 'web' && !navigator.share) {
    await setStringAsync(url);
    return 'copied';
  }
  // Android shares only the message. A browser rejects when its sheet is dismissed.
  await Share.share(Platform.OS === 'android' ? { message: `${text} ${url}` } : { message: text, url }).catch(
    () => {},
  );
  return 'shared';
}
