import { expect, test } from 'vitest';
import { mayReachHost } from '#platform/webhooks';

// These only judge text. Nothing here looks a name up or opens a connection.

test.each([
  ...['127.0.0.1', '127.1', '2130706433', '0x7f000001', '0.0.0.0', 'localhost', 'LOCALHOST.', 'erp.localhost'],
  ...['10.1.2.3', '172.16.0.9', '192.168.1.9', '169.254.1.1', '100.64.0.9', '224.0.0.9', '255.255.255.255'],
  ...[
    '[::]',
    '[::1]',
    '[fe80::9]',
    '[fd12::9]',
    '[::ffff:10.1.2.3]',
    '[::10.1.2.3]',
    '[64:ff9b::a01:203]',
    '[2002:a01:203::]',
  ],
])('%s is private', (host) => {
  expect(mayReachHost(`https://${host}/hooks`, [])).toBe(false);
});

test.each(['93.184.215.14', '[2606:2800:21f::1]', 'erp.example.com'])('%s may be tried', (host) => {
  expect(mayReachHost(`https://${host}/hooks`, [])).toBe(true);
});

test('an operator can open one private network and no other', () => {
  expect(['10.1.2.3', '10.1.3.3', '[::1]'].map((host) => mayReachHost(`http://${host}`, ['10.1.2.0/24']))).toEqual([
    true,
    false,
    false,
  ]);
});
