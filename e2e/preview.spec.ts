import { createRecipeLedger } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

test.use({ viewport: { width: 1280, height: 800 } });

test('the sample business opens beside the records entered in the preview', async ({
  app,
  page,
}) => {
  await app.openApp('/inventory?data=sample', createRecipeLedger().tables);
  await expect(app.getItem('Coconut wax')).toBeVisible();
  await assertScreenQuality(app, 'state-desktop');
  await app.tapTab('Recipes');
  await page.reload();
  await expect(app.getItem('Amber Smoke Jar')).toBeVisible();
  await page.goto('/recipes?data=own');
  await expect(app.getItem('')).toHaveCount(1);
});
