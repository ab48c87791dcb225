// The browser keeps the history, so earlier screens need not stay mounted and go on reading.
export { Slot as Screens } from 'expo-router';
