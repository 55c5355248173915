import { serializeBackup } from '@/db/backup-format';

import { createPouredLedger, NOW } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

test('an empty range has nothing to export', async ({ app }) => {
  await app.openApp('/export');
  await app.tapButton('Export');
  await app.expectText('Nothing to export');
});

test('several files can be saved together, and a failed write is shown', async ({ app, page }) => {
  const fileNames = [];
  page.on('download', (download) =>
    fileNames.push(download.suggestedFilename().replace(/^pourbook-|-2027.*/g, '')),
  );
  await app.openApp('/export?fault=write', createPouredLedger().tables);
  await app.tapButton('Export');
  await app.tapButton('Share Batches');
  await app.expectText('Couldn’t write the file.');
  await app.setPreviewOptions({ fault: 'none' });
  await app.tapButton('Save all');
  await expect
    .poll(() => fileNames.sort())
    .toEqual([
      'batches',
      'materials',
      'movements',
      'recipe-components',
      'recipes',
      'supplier-orders',
      'year-summary',
    ]);
});

test('a refused backup file names the cause and changes nothing', async ({ app }) => {
  const { tables } = createPouredLedger();
  const backup = serializeBackup(tables, NOW);
  await app.openApp('/backup', tables);
  for (const [content, message] of [
    [backup.slice(0, 400), 'cut short'],
    ['date,channel\r\n', 'isn’t a Pourbook backup'],
    [backup.replace('"formatVersion":2', '"formatVersion":3'), 'newer version'],
    [serializeBackup({ ...tables, recipes: [] }, NOW), 'entry 1 in Batches refers to a record'],
  ]) {
    await app.uploadBackup(content);
    await app.expectText(message);
  }
  expect(await app.readTable('recipes')).toEqual(tables.recipes);
});

test('Back from the files keeps the chosen dates, and no ticked table asks for one', async ({
  app,
}) => {
  await app.openApp('/export', createPouredLedger().tables);
  await app.selectChoice('Custom');
  await app.fillFields({ From: '2026-11-03' });
  await app.tapButton('Export');
  await app.expectText('Your files');
  await app.tapButton('Back');
  await expect(app.getField('From')).toHaveValue('2026-11-03');
  await app.tapButton('Select none');
  await app.tapButton('Export');
  await app.expectText('Tick at least one');
});

test('a backup with a changed digit says so before it is restored', async ({ app }) => {
  await app.openApp('/backup', createPouredLedger().tables);
  const { content } = await app.downloadFile('Save a backup');
  await app.uploadBackup(content.replace('11250', '11350'));
  await expect(app.getDialog()).toContainText('This file was changed after it was saved');
  await assertScreenQuality(app, 'state-changed-backup');
  await app.tapButton('Cancel');
  await app.uploadBackup(JSON.stringify(JSON.parse(content), null, 2));
  await expect(app.getDialog()).toContainText('Replace your records?');
});

test('the dashboard asks for a backup after 30 days of unsaved changes, and More shows the last one', async ({
  app,
  page,
}) => {
  const notice = app.getButton('It’s time to save a backup');
  async function expectNoticeCount(date, expected) {
    await page.clock.setSystemTime(new Date(`${date}T10:00`));
    await page.goto('/');
    await expect(app.getButton('New sale')).toBeVisible();
    await expect(notice).toHaveCount(expected);
  }
  await app.openApp('/expenses/new', createPouredLedger().tables);
  await app.saveFields({ Amount: '5' });
  await app.expectText('Expense saved');
  await expectNoticeCount('2027-02-05', 0);
  await expectNoticeCount('2027-02-06', 1);
  await assertScreenQuality(app, 'state-backup-notice');
  await app.tapButton('Dismiss backup notice');
  await expectNoticeCount('2027-02-07', 0);
  await expectNoticeCount('2027-03-08', 1);
  await notice.click();
  await app.downloadFile('Save a backup');
  await app.expectText('No backup recorded');
  await assertScreenQuality(app, 'state-backup-shared');
  await app.tapButton('Yes, it’s saved');
  await expectNoticeCount('2027-06-01', 0);
  await app.tapTab('More');
  await app.tapItem('Last backup 8 Mar 2027');
  await app.downloadFile('Save to a folder');
  await app.expectText('Last backup 1 Jun 2027');
});
