import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { Platform, RefreshControl } from 'react-native';
import { api } from '#data';
import { createMemoryBackend } from '../../dev/backend/memoryBackend';
import { company } from '../../dev/backend/people';
import { employee, fill, manager, openApp, press, signIn } from '../support/app';

const overtime = { date: '2026-11-02', start: '17:00', end: '22:00', reason: 'Stok opname' };

async function pickToday(label: RegExp) {
  await press(label);
  if (Platform.OS === 'ios')
    return fireEvent.press(within(screen.getByLabelText('From')).getByText('Monday, 2 Nov 2026'));
  const [{ value, onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  await act(async () => onValueChange({}, value));
}

async function sendAsEmployee(backend) {
  await backend.keepToken(employee.address);
  const request = await backend.call(api.overtime.request, overtime);
  await backend.keepToken(manager.address);
  return request;
}

test('an employee asks for half a day from Home, and sees it held against the balance', async () => {
  await openApp();
  // The pickers work in the zone of whatever machine runs this.
  jest.setSystemTime(new Date(2026, 10, 2, 12));
  await signIn(employee);
  await press('Request leave');
  await pickToday(/^From/);
  await press('First half');
  await screen.findByText('That leaves 11.5 days for 2026.');
  await press('Send request');
  await screen.findByText('Annual leave · 0.5 days pending');
});

test('a manager pulls a new request into the inbox and approves it in two taps, without seeing its pay', async () => {
  const { backend } = await openApp();
  await signIn(manager);
  await press('Approvals');
  await screen.findByText('You will be told when a new request arrives.');
  const { id } = await sendAsEmployee(backend);
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  await screen.findByText(/over the limit of 4 h a day/);
  expect(screen.queryByText('Estimated pay')).toBeNull();
  await press('Approve');
  await fill({ Comment: 'Silakan' });
  await press('Approve');
  await screen.findByText('You will be told when a new request arrives.');
  expect(await backend.call(api.requests.get, { id })).toMatchObject({
    status: 'approved',
    history: [{}, { comment: 'Silakan' }],
  });
});

test('the phone registers for push, and a tapped notification opens its request', async () => {
  const memory = createMemoryBackend();
  const answers = {
    'push.getStatus': async () => ({ enabled: true }),
    'push.register': jest.fn(async () => undefined),
  };
  const backend = { ...memory, call: (op, input) => answers[op.name]?.(input) ?? memory.call(op, input) };
  const push = { obtainToken: async () => 'ExponentPushToken[budi]', onOpened: jest.fn(() => () => undefined) };
  await openApp({ backend, push });
  await signIn(manager);
  await waitFor(() => expect(answers['push.register']).toHaveBeenCalledWith({ token: 'ExponentPushToken[budi]' }));

  const { id } = await sendAsEmployee(backend);
  await act(async () => push.onOpened.mock.lastCall[0]({ companyId: company.companyId, link: `/requests/${id}` }));
  await screen.findByText('Waiting for Budi Santoso');
});
