import AsyncStorage from '@react-native-async-storage/async-storage';
import { str as checksumOf } from 'crc-32';
import { createMigrate, persistReducer } from 'redux-persist';

/** Raise this, and give the slice a migration, whenever the shape of what is saved changes. */
const SAVED_VERSION = 1;

/** Damaged text reads as nothing saved, so that the slice starts clean. */
const checksummed = (storage) => ({
  setItem: (key, text) => storage.setItem(key, `${checksumOf(text)} ${text}`),
  removeItem: (key) => storage.removeItem(key),
  async getItem(key) {
    const [, checksum, text] = /^(\S+) (.*)$/s.exec((await storage.getItem(key)) ?? '') ?? [];
    return text && Number(checksum) === checksumOf(text) ? text : null;
  },
});

/** The slice's reducer, with the fields in `keep` saved across restarts. Keep data only, never a request's state. */
export function persisted(slice, { keep, storage = AsyncStorage, migrations = {} }) {
  const migrate = createMigrate(migrations);
  return persistReducer(
    {
      key: slice.name,
      // The secure store refuses the default prefix's colon.
      keyPrefix: 'cafe-deals.',
      version: SAVED_VERSION,
      storage: checksummed(storage),
      whitelist: keep,
      // A time-out would start clean and then overwrite what was saved.
      timeout: 0,
      migrate: async (saved, version) =>
        saved?._persist.version > version ? undefined : migrate(saved, version),
    },
    slice.reducer,
  );
}
