import { typedMoney, typedTime } from '../src/ui/inputs/typing';

const typeKeys = (keys) => [...keys].reduce(({ text }, key) => typedMoney(text + key, text), { text: '' });

test.each(['5250000', '5.250.000', '5.250.000,00', '5,250,000', '5250000.00', 'Rp 5.250.000,-'])(
  '%s is Rp5.250.000, typed or pasted',
  (keys) => {
    expect(typeKeys(keys).value).toBe(5_250_000);
    expect(typedMoney(keys, '').value).toBe(5_250_000);
  },
);

test('deleting a digit regroups the rest', () => {
  expect(typedMoney('5.250.00', '5.250.000')).toEqual({ text: '525.000', value: 525_000 });
});

test.each(['830', '8.30', '08:30'])('%s is half past eight', (keys) => {
  expect(typedTime(keys).value).toBe('08:30');
});
