import { answering, appraisalOf, openCycle } from '../apps/server/test/appraisal/support';
import { createTeam } from '../apps/server/test/development/support';
import { download, expect, expectAccessible, fill, openAs, phone, press, test } from './support';

const rating = (page, question, value) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name: String(value) });

test.describe('on a phone', () => {
  test.use(phone);

  test('acceptance 11: weights 60 and 40 with ratings 4 and 5 score 4.4', async ({ page, server }) => {
    const { admin, manager, employee } = await createTeam(server);
    await openAs(page, admin, '/appraisal-cycles');
    await press(page, 'Create first template');
    await fill(page, { 'Template name': 'Tahunan', 'Question 1': 'Kerja sama', 'Weight 1 (%)': '40' });
    await press(page, 'Add a question');
    await fill(page, { 'Question 2': 'Hasil kerja', 'Weight 2 (%)': '59,5' });
    await press(page, 'Save');
    await expect(page.getByText('The weights total 99.5, and must total exactly 100.')).toBeVisible();
    await press(page, 'Move question 2 up');
    await fill(page, { 'Weight 1 (%)': '60' });
    await press(page, 'Save');
    await press(page, 'Create first cycle');
    await fill(page, { Period: '2026', 'Due date': '2026-12-18' });
    await press(page, 'Open and notify everyone');
    await expect(page.getByText('1 person has no rater.')).toBeVisible();

    await openAs(page, manager);
    await press(page, /Appraise Siti Rahayu/);
    await rating(page, 'Hasil kerja', 4).click();
    await expect(page.getByText('Draft saved')).toBeVisible();
    await page.reload();
    await expect(rating(page, 'Hasil kerja', 4)).toBeChecked();
    await press(page, 'Submit');
    await expect(page.getByRole('group').filter({ hasText: '2. Kerja sama' }).getByRole('alert')).toBeInViewport();
    await expectAccessible(page);
    await rating(page, 'Kerja sama', 5).click();
    await press(page, 'Submit');
    await page.getByRole('dialog').getByRole('button', { name: 'Submit' }).click();
    await expect(page.getByRole('heading', { name: '4.4' })).toBeVisible();
    expect((await appraisalOf(admin, employee.id)).autoScore).toBe(4.4);
  });

  test('answers given with no signal outlive a restart, and are then saved', async ({ page, server }) => {
    const { admin, employee } = await createTeam(server);
    await openCycle(admin, { employeeIds: [employee.id] });
    await openAs(page, employee);
    await press(page, /Fill in your self-appraisal/);
    await page.route('**/answers', (route) => route.abort());
    await fill(page, { 'Comment on question 1': 'Target tercapai' });
    await expect(page.getByText('Draft kept on this device only')).toBeVisible();
    await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('Target tercapai'));

    await page.unroute('**/answers');
    await page.reload();
    await expect(page.getByText('Draft saved')).toBeVisible();
    expect(Object.values((await appraisalOf(employee, employee.id)).self.comments)).toEqual(['Target tercapai']);
  });
});

test("HR adjusts a score beside its unit's distribution, closes the cycle and exports both scores", async ({
  page,
  server,
}) => {
  const { admin, manager, employee } = await createTeam(server);
  const cycle = await openCycle(admin, { employeeIds: [employee.id] });
  const appraisal = await appraisalOf(admin, employee.id);
  await manager.appraisal.submit({ id: appraisal.id, answers: answering(appraisal, 4, 5) });

  await openAs(page, admin, `/appraisal-cycles/${cycle.id}`);
  await press(page, 'Actions for Siti Rahayu');
  await press(page, 'Adjust the score');
  await fill(page, { 'Adjusted score': '4.6', 'Reason for the adjustment': 'Kalibrasi' });
  await expect(page.getByRole('dialog').getByRole('img', { name: '5 Excellent, People 1' })).toHaveCount(2);
  await press(page, 'Save');
  await expect(page.getByText('was 4.4')).toBeVisible();
  await press(page, 'Close the cycle');
  await page.getByRole('dialog').getByRole('button', { name: 'Close the cycle' }).click();
  await expect(page.getByRole('cell', { name: 'Final' })).toBeVisible();
  await press(page, 'Export');
  expect(await (await download(page, 'CSV')).text()).toContain(
    'Budi Santoso,Not submitted,4.4,4.6,Kalibrasi,4.6,Final',
  );
});
