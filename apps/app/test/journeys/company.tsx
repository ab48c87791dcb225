import { screen } from 'expo-router/testing-library';
import { employee, openApp, press, signIn } from '../support/app';

test('an employee follows a notification, then looks up their shifts and their unit', async () => {
  await openApp();
  await signIn(employee);
  await press('Notifications, 1 unread');
  await press(/Pemeriksaan kesehatan tahunan/);
  expect(await screen.findByRole('heading', { name: 'Pemeriksaan kesehatan tahunan' })).toBeOnTheScreen();

  await press('Menu');
  await press('My schedule');
  expect(await screen.findByText('Normal 08.00–17.00')).toBeOnTheScreen();

  await press('Menu');
  await press('Organization');
  await press(/^Produksi/);
  expect(await screen.findByText('Operator · Reports to Budi Santoso')).toBeOnTheScreen();
});
