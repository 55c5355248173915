import * as domain from '@/domain';

import { createRecipeLedger } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

const setSubscribed = (page, isPro) =>
  page.evaluate((value) => window.pourbookPreview.billing.setSubscribed(value), isPro);

test('Purchase asks the store again when no price loaded, and cancelling shows no error', async ({
  app,
}) => {
  await app.openApp('/pro?billing=fail');
  await app.expectText('The price couldn’t be loaded');
  await app.setPreviewOptions({ billing: 'cancel' });
  await app.tapButton('Purchase');
  await expect(app.getFigure()).toHaveText('$19.99');
  await expect(app.getText('Store unavailable')).toHaveCount(0);
  await app.tapButton('Restore');
  await app.expectText('no active Pro subscription');
});

test('a slow store times out after 15 seconds', async ({ app, page }) => {
  await app.openApp('/pro?billing=delay');
  await app.tapButton('Purchase');
  await expect(app.getButton('Purchase')).toBeDisabled();
  await page.clock.fastForward(15_000);
  await app.expectText('Store unavailable, try again later');
  await assertScreenQuality(app, 'state-store-unavailable');
});

test('a pending purchase grants Pro when it is approved', async ({ app, page }) => {
  await app.openApp('/pro?billing=pending');
  await app.tapButton('Purchase');
  await app.expectText('waiting for approval');
  await setSubscribed(page, true);
  await expect(app.getFigure()).toHaveText('You have Pro');
  await assertScreenQuality(app, 'state-pro');
});

test('after Pro lapses eight recipes stay usable, and a ninth is blocked', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.runCommand(domain.saveEntitlement, { isPro: true });
  for (let index = 2; index <= 8; index += 1)
    ledger.addRecipe({ id: `recipe-${index}`, name: `Recipe ${index}` });
  await app.openApp('/recipes', ledger.tables);
  await expect.poll(() => app.readTable('entitlement')).toMatchObject({ isPro: false });
  await app.tapItem('Recipe 8');
  await app.saveFields({ Name: 'Recipe eight' });
  await expect(app.getItem('Recipe eight')).toBeVisible();
  await app.tapButton('New recipe');
  await app.expectText('Archive one, or go Pro');
});
