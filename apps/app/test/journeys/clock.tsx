import { attendance, faceRefusals } from '@cloud-hr/contract/attendance';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { site } from '../../dev/backend/attendance';
import { backendFlags } from '../../src/services/flags/featureFlags';
import { employee, manager, openApp, press, signIn } from '../support/app';

const fixAt = (metresNorth, more = {}) => ({
  timestamp: Date.now(),
  coords: { latitude: site.lat + metresNorth / 111_320, longitude: site.lng, accuracy: 10 },
  ...more,
});

const report = (fix) => act(async () => Location.watchPositionAsync.mock.lastCall[1](fix));
const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const clockInButton = () => screen.getByRole('button', { name: 'Clock in' });
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function openClock() {
  const services = await openApp();
  await signIn(employee);
  await press('Clock in');
  await press('I agree');
  await screen.findByText(/Clock out instead|Still stuck/);
  return services;
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'photo.jpg', width: 3000, height: 4000 }] });
});

test('an employee clocks in from a mock location, and their manager accepts it', async () => {
  await openClock();
  await report(fixAt(40, { mocked: true }));
  await expectText('40 m from Pabrik Cakung');
  await press('Clock in');
  await expectText('You are clocked in');
  await expectText('On time');
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ cameraType: 'front' });

  for (const name of ['Menu', /Account and language/, 'Sign out']) await press(name);
  await signIn(manager);
  for (const name of ['Menu', 'Team attendance', 'Review (1)']) await press(name);
  fireEvent.press(await screen.findByText('Mock location'));
  await press('Accept');
  await expectText('Nothing to review');
});

test("yesterday's position is never used: after 15 seconds the screen says so, and a coarse fix is flagged", async () => {
  await openClock();
  await report(fixAt(40, { timestamp: Date.now() - 86_400_000 }));
  await wait(15);
  await expectText('Your location was not found');
  expect(clockInButton()).toBeDisabled();

  await press('Retry');
  await wait(1);
  await report({ ...fixAt(40), coords: { ...fixAt(40).coords, accuracy: 180 } });
  await press('Clock in');
  await expectText('Low location accuracy');
});

test.each([
  ['Location', () => Location.requestForegroundPermissionsAsync],
  ['Camera', () => ImagePicker.requestCameraPermissionsAsync],
])('%s denied blocks clocking, with the way to the settings', async (what, permission) => {
  permission().mockResolvedValue({ granted: false });
  await openClock();
  if (what === 'Camera') await report(fixAt(40));
  await expectText(`${what} access is denied`);
  expect(clockInButton()).toBeDisabled();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('clocks that meet a busy server and then no signal are sent in order, the first with its ticket', async () => {
  const { backend } = await openClock();
  const [call, accepted] = [backend.call, []];
  let failure = faceRefusals.busy({ retryAfterSeconds: 2, resendTicket: 'ticket' });
  backend.call = async (op, input) => {
    if (op.name === attendance.clock.name && failure) throw failure;
    if (op.name === attendance.clock.name) accepted.push(input);
    return call(op, input);
  };
  await report(fixAt(40));
  await press('Clock in');
  await expectText(/The server is busy/);

  failure = new TypeError('Network request failed');
  await press('Done');
  await wait(10);
  await press('Clock out');
  await screen.findByText('Waiting to send');
  await report(fixAt(40));
  await press('Clock out');
  await expectText(/Your shift has 9 h 5 min to go/);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Yes, I am leaving' })));
  await wait(1);
  await expectText('Saved on this device');

  failure = undefined;
  await wait(20);
  await expectText('You are clocked out');
  expect(accepted).toMatchObject([
    { kind: 'in', resendTicket: 'ticket' },
    { kind: 'out', offlineQueued: true },
  ]);
});

test('an app that was closed with the camera open comes back on Clock, saying that nothing was recorded', async () => {
  const { backend } = await openClock();
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  await report(fixAt(40));
  await press('Clock in');
  await wait(1);
  screen.unmount();

  AsyncStorage.clear.mockResolvedValueOnce(undefined);
  await openApp({ backend });
  await expectText('Nothing was recorded');
  expect(screen).toHavePathname('/clock');
});

test('flags keep the last values that the backend sent, for each company', async () => {
  const call = jest.fn().mockResolvedValueOnce({ offline_clock_enabled: false }).mockRejectedValue(new TypeError());
  await backendFlags({ call }).load('ours');
  const afterRestart = backendFlags({ call });
  await afterRestart.load('ours');
  expect(afterRestart.isEnabled('offline_clock_enabled')).toBe(false);
  await afterRestart.load('another');
  expect(afterRestart.isEnabled('offline_clock_enabled')).toBe(true);
});
