import { describe, expect, test } from 'vitest';
import {
  allowedFences,
  checkDelivery,
  checkFaceCount,
  clockTime,
  flagsFor,
  matchGeofence,
  workModeOn,
} from '../../src/attendance';
import { wib } from './november';

describe('the geofence', () => {
  const office = { lat: -6.2, lng: 106.8, radiusM: 100 };
  // A degree of latitude is about 111.2 km.
  const north = (metres) => ({ lat: office.lat + metres / 111_250, lng: office.lng });

  test.each([
    [40, true],
    [100, true],
    [101, false],
    [500, false],
  ])('%i m from a site of 100 m: within is %s', (distanceM, withinArea) => {
    expect(matchGeofence(north(distanceM), [office])).toEqual({ fence: office, distanceM, withinArea });
  });

  test('a wide site that holds the position beats a nearer one that does not', () => {
    const plant = { ...north(900), radiusM: 1000 };
    expect(matchGeofence(north(150), [office, plant])).toMatchObject({ fence: plant, withinArea: true });
  });

  test('a home day is measured from the home point, if there is one', () => {
    const atHome = (mode, home) => matchGeofence(north(5040), allowedFences(mode, { sites: [office], home }));
    expect(atHome('WFH', north(5000))).toMatchObject({ distanceM: 40, withinArea: true });
    expect(atHome('WFO', north(5000)).withinArea).toBe(false);
    expect(atHome('WFH', null)).toBeNull();
  });

  test('Fridays are at home, except the one called in to the office', () => {
    const plan = { homeWeekdays: [5], exceptions: [{ date: '2026-11-13', mode: 'WFO' }] };
    const modes = ['2026-11-05', '2026-11-06', '2026-11-13'].map((date) => workModeOn(plan, date));
    expect(modes).toEqual(['WFO', 'WFH', 'WFO']);
  });
});

describe('delivery', () => {
  const made = (sent, received) => ({ sent, deviceTime: wib('03 07:58'), receivedAt: wib(received) });
  const [on, off] = [{ offlineClockEnabled: true }, { offlineClockEnabled: false }];

  test("an online clock takes the server's time, whatever the device says", () => {
    expect(checkDelivery(made('online', '05 08:20'), off)).toBeNull();
    expect(clockTime(made('online', '05 08:20'))).toBe(wib('05 08:20'));
  });

  test('an offline clock keeps its time if it is under 24 hours old', () => {
    expect(clockTime(made('offline', '04 07:57:59'))).toBe(wib('03 07:58'));
    expect(checkDelivery(made('offline', '04 07:57:59'), on)).toBeNull();
    expect(checkDelivery(made('offline', '04 07:58'), on)).toEqual({ code: 'tooOld' });
  });

  test('a time in the future falls back to the moment of receipt', () => {
    expect(clockTime(made('offline', '03 06:00'))).toBe(wib('03 06:00'));
  });

  test('where offline clocking is off, only a resend after a busy server passes', () => {
    expect(checkDelivery(made('offline', '03 08:00'), off)).toEqual({ code: 'offlineDisabled' });
    expect(checkDelivery(made('afterBusy', '03 08:00'), off)).toBeNull();
  });
});

describe('flags', () => {
  const now = wib('03 07:58');
  const delivery = { sent: 'online', deviceTime: now, receivedAt: now };
  const clean = { ...delivery, withinArea: true, accuracyM: 100, mockLocation: false, faceMatches: true };

  test.each([
    [{}, []],
    [{ withinArea: null, faceMatches: null }, []],
    [{ withinArea: false }, ['outside']],
    [{ accuracyM: 180 }, ['lowAccuracy']],
    [{ accuracyM: null }, ['lowAccuracy']],
    [{ mockLocation: true }, ['mockLocation']],
    [{ faceMatches: false }, ['faceMismatch']],
    [{ sent: 'afterBusy' }, ['resent']],
    [{ sent: 'offline', deviceTime: wib('03 07:59') }, ['offline']],
    [{ sent: 'offline', deviceTime: wib('03 17:00') }, ['offline', 'futureTime']],
  ])('%j raises %j', (evidence, flags) => {
    expect(flagsFor({ ...clean, ...evidence })).toEqual(flags);
  });
});

test('a selfie needs exactly one face', () => {
  expect([0, 1, 2].map(checkFaceCount)).toEqual([{ code: 'faceNotDetected' }, null, { code: 'multipleFaces' }]);
});
