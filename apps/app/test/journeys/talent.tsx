import { fireEvent, screen } from 'expo-router/testing-library';
import { employee, manager, openApp, press, signIn } from '../support/app';

test('an employee goes from Home to her self-appraisal, is shown what she left out, and gets her score', async () => {
  await openApp();
  await signIn(employee);
  await press(/Fill in your self-appraisal/);
  await press('5');
  await press('Submit');
  expect(await screen.findByText('Choose one before you submit.')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('radio', { name: '4' })[0]);
  await press('Submit');
  await screen.findByText('Submit the appraisal?');
  await press('Submit');
  expect(await screen.findByText('4.4')).toBeOnTheScreen();
});

test('a manager goes from Home to an assessment and completes it', async () => {
  await openApp();
  await signIn(manager);
  await press(/Assess Siti Rahayu/);
  await press(/Level 3/);
  await press('Complete the assessment');
  await screen.findByText(/Every target is met/);
  await press('Complete the assessment');
  expect(await screen.findByText('Targets met')).toBeOnTheScreen();
});
