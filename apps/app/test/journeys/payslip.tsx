import { screen } from 'expo-router/testing-library';
import { employee, openApp, press, signIn } from '../support/app';

test('an employee opens the latest payslip from Home and sees how its tax came about', async () => {
  await openApp();
  await signIn(employee);
  expect(screen.queryByText('Rp9.338.650')).toBeNull();
  await press('Show net pay');
  expect(screen.getByText('Rp9.338.650')).toBeOnTheScreen();
  await press(/Monthly pay/);
  await press(/Income tax/);
  expect(await screen.findByText(/2.5% × .*Rp10.454.000/)).toBeOnTheScreen();
});
