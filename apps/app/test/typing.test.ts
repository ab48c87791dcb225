import { NO_SUCH_DATE, typedDate, typedMoney, typedTime } from '../src/ui/inputs/typing';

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

test.each(['3/8/90', '03-08-1990', '03081990', '030890', '3 Agustus 1990', '3 Aug 1990', '1990-08-03'])(
  '%s is the third of August',
  (keys) => expect(typedDate(keys, '2026-11-02')).toBe('1990-08-03'),
);

test.each(['31/2/2026', '11/18/2026', '46000', '3/8', 'besok'])('%s is never guessed at or taken for blank', (keys) => {
  expect(typedDate(keys, '2026-11-02')).toBe(NO_SUCH_DATE);
});
