import { screen } from 'expo-router/testing-library';
import { employee, openApp, press, signIn } from '../support/app';

test('an employee signs in, switches to Indonesian and signs out', async () => {
  await openApp();
  await signIn(employee);
  await press('Menu');
  await press(/Account and language/);
  await press('Indonesia');
  await press('Keluar');
  expect(await screen.findByLabelText('Kata sandi')).toBeOnTheScreen();
});
