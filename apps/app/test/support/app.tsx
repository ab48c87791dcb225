import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesContext, type Services } from '#services';
import { createStandIns } from '../../dev/standIns';

export { employee, manager } from '../../dev/backend/people';

/** A Monday, 07.55 WIB. */
const NOW = new Date('2026-11-02T00:55:00Z');

/** Starts the app on the in-memory backend, with any device services that the test hands in. */
export async function openApp(device: Partial<Services> = {}) {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: NOW });
  const services = { ...createStandIns(), ...device };
  renderRouter('./src/app', {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  jest.setSystemTime(NOW);
  return services;
}

export async function press(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole(/button|link|tab|radio|checkbox|menuitem/, { name })).at(-1));
}

export async function fill(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) fireEvent.changeText(await screen.findByLabelText(label), value);
}

export async function signIn({ address, fullName }) {
  await fill({ 'E-mail or mobile number': address, Password: 'anything' });
  await press('Sign in');
  await screen.findByText(`Hello, ${fullName}`);
}
