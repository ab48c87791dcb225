import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { employee, manager, openApp, press, signIn } from '../support/app';

const NO_ACCESS = 'You do not have access to this page';

test("an employee who follows a link to a manager's page is told so, and led Home", async () => {
  await openApp();
  await signIn(employee);
  await act(async () => router.push('/team-attendance'));
  expect(await screen.findByText(NO_ACCESS)).toBeOnTheScreen();
  await press('Go to Home');
  expect(await screen.findByText(`Hello, ${employee.fullName}`)).toBeOnTheScreen();
});

test('a manager who follows the same link gets the page', async () => {
  await openApp();
  await signIn(manager);
  await act(async () => router.push('/team-attendance'));
  expect((await screen.findAllByRole('tab')).length).toBeGreaterThan(0);
  expect(screen.queryByText(NO_ACCESS)).toBeNull();
});
