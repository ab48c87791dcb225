import { instantAt } from '@cloud-hr/rules/time';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { expectRefusal, setUpServer } from '../support';
import { fullLength, stranger, wallWithFacesAt } from '../support/faces';
import { asJpeg, createWorkplace, newClock } from './workplace';

const server = setUpServer({ environment: { FACE_THREADS: '1' } });
const [oneFace, twoFaces] = [await wallWithFacesAt(190), await wallWithFacesAt(30, 350)];
const sideways = async (photo) => asJpeg(await sharp(photo).rotate(270).toBuffer());

test('exactly one face passes, upright or on its side', async () => {
  const { clockAt } = await createWorkplace(server, {});
  await expectRefusal(clockAt('2026-11-02', '07:50', 'in'), 'attendance.faceNotDetected');
  await expectRefusal(
    clockAt('2026-11-02', '07:51', 'in', { selfie: await sideways(twoFaces) }),
    'attendance.multipleFaces',
  );
  expect(await clockAt('2026-11-02', '07:52', 'in', { selfie: await sideways(oneFace) })).toMatchObject({
    faceCount: 1,
    faceDistance: null,
    flags: [],
  });
});

test("against an approved reference, another person's face is flagged and never refused", async () => {
  const { admin, manager, employee, clockAt } = await createWorkplace(server, {});
  const first = await clockAt('2026-11-02', '07:50', 'in', { selfie: asJpeg(oneFace) });
  await expectRefusal(
    admin.attendance.setReferencePhoto({ employeeId: manager.id, photo: asJpeg(fullLength) }),
    'attendance.noConsent',
  );
  const { items } = await admin.attendance.listFaceReferences({ search: 'siti' });
  expect(items).toMatchObject([{ consent: 'given', setAt: null, latestClockId: first.id }]);
  await admin.attendance.approveReferencePhoto({ clockId: first.id });

  expect((await clockAt('2026-11-02', '17:00', 'out', { selfie: asJpeg(await wallWithFacesAt(60)) })).flags).toEqual(
    [],
  );
  expect((await clockAt('2026-11-03', '07:50', 'in', { selfie: asJpeg(stranger) })).flags).toEqual(['faceMismatch']);
  expect((await manager.attendance.listFlagged({})).items).toMatchObject([{ hasReferencePhoto: true }]);

  await employee.attendance.answerNotice({ given: false });
  await expectRefusal(admin.attendance.getReferencePhoto({ employeeId: employee.id }), 'notFound');
});

test('a busy server says so, and takes the resend with its first time though offline clocking is off', async () => {
  const { employee } = await createWorkplace(server, { offlineClockEnabled: false });
  server.clock.set('2026-11-02', '07:59');
  const clock = await newClock(server, {
    selfie: asJpeg(oneFace),
    deviceTime: instantAt('2026-11-02', '07:00', 'WIB'),
  });
  const saturated = vi.spyOn(server.services.workers, 'pool').mockReturnValue({ queueSize: 16 });
  const { body } = await employee.attendance.clock(clock).catch((refusal) => refusal);
  server.clock.set('2026-11-02', '08:01');
  const resend = { ...clock, offlineQueued: true, resendTicket: body.facts.resendTicket };
  await expectRefusal(employee.attendance.clock(resend), 'attendance.busy', body.facts);
  saturated.mockRestore();

  expect(body).toMatchObject({ code: 'attendance.busy', status: 503 });
  expect(await employee.attendance.clock(resend)).toMatchObject({
    at: instantAt('2026-11-02', '07:59', 'WIB'),
    flags: ['resent'],
  });
});
