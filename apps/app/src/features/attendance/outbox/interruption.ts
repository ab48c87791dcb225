import AsyncStorage from '@react-native-async-storage/async-storage';

// A phone that is short of memory closes the app while its camera is open. The mark is then still there at the next start.
const keyOf = (userId: string) => `selfie-begun:${userId}`;

export const interruption = {
  expect: (userId: string) => AsyncStorage.setItem(keyOf(userId), 'yes'),
  happened: async (userId: string) => (await AsyncStorage.getItem(keyOf(userId))) !== null,
  clear: (userId: string) => AsyncStorage.removeItem(keyOf(userId)),
};
