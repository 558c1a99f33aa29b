import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ITEM = {service: 'com.starwake.session'};
const ACCOUNT_NAME = 'session';

export const tokenStorage = {
  async load() {
    const credentials = await getGenericPassword(ITEM);
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async save(session) {
    const result = await setGenericPassword(
      ACCOUNT_NAME,
      JSON.stringify(session),
      {
        ...ITEM,
        // A token that is renewed as the device locks must still be saved.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      },
    );
    if (!result) {
      throw new Error(`The keychain did not store ${ITEM.service}`);
    }
  },

  async clear() {
    await resetGenericPassword(ITEM);
  },
};
