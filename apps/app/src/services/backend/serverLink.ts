import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { ServerLink } from './link';

const TOKEN_KEY = 'session';

export const serverLink: ServerLink = {
  url: () => process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  sessionIn: 'token',
  readToken: () => getItemAsync(TOKEN_KEY),
  keepToken: (token) => (token ? setItemAsync(TOKEN_KEY, token) : deleteItemAsync(TOKEN_KEY)),
};
