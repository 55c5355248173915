import { createPouredLedger } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

/** Overwrites `key` in the replicas while the app is closed. */
async function relaunchWithValue(page, key, value, replicaIds = ['a', 'b']) {
  await page.evaluate(
    ([name, text, ids]) =>
      addEventListener('pagehide', () =>
        ids.forEach((id) => localStorage.setItem(`records-${id}\\${name}`, text)),
      ),
    [key, value, replicaIds],
  );
  await page.reload();
}

test.beforeEach(async ({ app, page }) => {
  await app.openApp('/', createPouredLedger().tables);
  await expect.poll(() => app.readTable('entitlement')).toHaveProperty('lastCheckedAt');
  await app.setVisibility('hidden');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('snapshot\\snapshot')))
    .toContain('Lavender Tin');
});

for (const [key, value, title] of [
  ['batches', '[{', 'couldn’t be read'],
  ['revision', '2:1', 'latest changes may be missing'],
]) {
  test(`the snapshot restores records whose ${key} is ${value}`, async ({ app, page }) => {
    await relaunchWithValue(page, key, value);
    await app.expectText(title);
    await assertScreenQuality(app, `state-recovery-${key}`);
    await app.tapButton('Restore the safety copy');
    await app.tapButton('Replace my records');
    await expect(app.getItem('Lavender Tin #1')).toBeVisible();
    await page.reload();
    await expect(app.getItem('Lavender Tin #1')).toBeVisible();
  });
}

test('newer data can be shared, and is kept until starting empty is confirmed', async ({
  app,
  page,
}) => {
  await relaunchWithValue(page, 'revision', '3:9');
  await app.expectText('need a newer Pourbook');
  await app.tapButton('Try again');
  await app.expectText('still can’t be opened');
  await app.tapButton('Start empty');
  await app.tapButton('Cancel');
  expect((await app.downloadFile('Share the raw data')).content).toContain('Lavender Tin');
  await app.tapButton('Start empty');
  await app.getButton('Start empty', app.getDialog()).click();
  await app.expectText('Start by adding a material');
});

test.describe('a screen that throws', () => {
  test.use({ expectedErrorText: 'Simulated render failure' });

  test('offers a backup and a way back', async ({ app }) => {
    await app.setPreviewOptions({ fault: 'render' });
    await app.tapButton('Add expense');
    await app.expectText('This screen couldn’t be shown');
    await assertScreenQuality(app, 'state-render-error');
    expect((await app.downloadFile('Save a backup')).content).toContain('Lavender Tin');
    await app.tapButton('Back to the dashboard');
    await expect(app.getFigure('estimated-profit')).toHaveText('$0.00');
  });
});

test('of two plausible copies, the chosen one is kept', async ({ app, page }) => {
  const expenses = [{ id: 'expense', date: '2027-01-02', category: 'other', amount: 500 }];
  await relaunchWithValue(page, 'expenses', JSON.stringify(expenses), ['a']);
  await expect(app.getItem('Profit, all time')).toContainText(['−$5.00', '$0.00']);
  await assertScreenQuality(app, 'state-recovery-conflict');
  await app.tapButton('Keep copy 2');
  await app.getButton('Keep copy 2', app.getDialog()).click();
  await expect(app.getFigure('estimated-profit')).toHaveText('$0.00');
  expect(await app.readTable('expenses')).toEqual([]);
});
