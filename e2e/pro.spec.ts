import * as domain from '@/domain';

import { createRecipeLedger } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

const setSubscribed = (page, isPro) =>
  page.evaluate((value) => window.pourbookPreview.billing.setSubscribed(value), isPro);

test('Purchase only shows the price when none had loaded, and cancelling shows no error', async ({
  app,
}) => {
  await app.openApp('/pro?billing=fail');
  await app.expectText('The price couldn’t be loaded');
  await app.setPreviewOptions({ billing: 'succeed' });
  await app.tapButton('Purchase');
  await expect(app.getFigure()).toHaveText('$19.99');
  await app.setPreviewOptions({ billing: 'cancel' });
  await app.tapButton('Purchase');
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
  await app.tapButton('Back');
  await app.tapTab('More');
  await app.tapItem('Pourbook Pro');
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
  await app.tapButton('Edit recipe');
  await app.saveFields({ Name: 'Recipe eight' });
  await app.tapButton('Back');
  await expect(app.getItem('Recipe eight')).toBeVisible();
  await app.tapButton('New recipe');
  await app.expectText('Archive 4, or go Pro');
});

test('a recipe name typed in a picker survives the paywall', async ({ app }) => {
  const ledger = createRecipeLedger();
  for (const id of ['Fig', 'Rose', 'Pine', 'Cedar']) ledger.addRecipe({ id });
  await app.openApp('/batches/new', ledger.tables);
  await app.fillFields({ Search: 'Sea Salt' });
  await app.tapButton('New recipe');
  await app.tapButton('Purchase');
  await expect(app.getField('Name')).toHaveValue('Sea Salt');
  await app.saveFields({ 'Fill weight': '100' });
  await expect(app.getButton('Recipe, Sea Salt')).toBeVisible();
});

test('a save that opened the paywall completes and closes its editor', async ({ app, page }) => {
  const ledger = createRecipeLedger();
  for (const id of ['Fig', 'Rose', 'Pine', 'Cedar']) ledger.addRecipe({ id });
  await app.openApp('/recipes/new', ledger.tables);
  await app.saveFields({ Name: 'Sea Salt', 'Fill weight': '100' });
  await app.tapButton('Purchase');
  await app.expectText('Recipe saved');
  await expect(page).toHaveURL('/');
  expect(await app.readTable('recipes')).toHaveLength(6);
});

for (const [billing, message] of [
  ['fail', 'Store unavailable'],
  ['pending', 'waiting for approval'],
]) {
  test(`"${message}" is in view on a small phone scrolled to the terms`, async ({ app, page }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await app.openApp(`/pro?reason=recipe_limit&billing=${billing}`);
    await app.getItem('Terms of use').scrollIntoViewIfNeeded();
    await app.tapButton('Purchase');
    await expect(app.getText(message)).toBeInViewport({ ratio: 1 });
  });
}
