import { serializeBackup } from '@/db/backup-format';

import { createPouredLedger, NOW } from '../dev/testing/ledger';
import { expect, test } from './support/app';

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
    .toEqual(['batches', 'materials', 'movements', 'recipe-components', 'recipes']);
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
