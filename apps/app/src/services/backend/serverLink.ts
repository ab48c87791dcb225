import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { ServerLink } from './link';

const TOKEN_KEY = 'session';

// A clock may still be on its way when the phone is locked, and a backup must not carry the session to another phone.
const keychain = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Spares each call a trip to the key store. */
let known: string | null = null;

export const serverLink: ServerLink = {
  url: () => process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '') ?? '',
  sessionIn: 'token',
  readToken: async () => (known ??= await getItemAsync(TOKEN_KEY)),
  async keepToken(token) {
    await (token ? setItemAsync(TOKEN_KEY, token, keychain) : deleteItemAsync(TOKEN_KEY));
    known = token;
  },
};
