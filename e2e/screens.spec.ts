import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';
import {
  createScreenTables,
  OVERLAY_STEPS,
  RECORD_ROUTES,
  STATIC_ROUTES,
} from '../dev/testing/screens';

const ALL_STEPS = [...[...STATIC_ROUTES, ...RECORD_ROUTES].map((url) => [url]), ...OVERLAY_STEPS];
const VARIANTS = [
  {
    name: 'sample-light',
    colorScheme: 'light',
    width: 390,
    tables: createScreenTables(false),
    stepLists: ALL_STEPS,
  },
  {
    name: 'extreme-dark',
    colorScheme: 'dark',
    width: 320,
    tables: createScreenTables(true),
    stepLists: ALL_STEPS,
  },
  {
    name: 'empty-light',
    colorScheme: 'light',
    width: 320,
    stepLists: STATIC_ROUTES.map((url) => [url]),
  },
];

/** Screens share a page so that the bundle is compiled once per test. */
const SCREENS_PER_TEST = 10;

for (const { name, colorScheme, width, tables, stepLists } of VARIANTS) {
  test.describe(name, () => {
    test.use({
      colorScheme,
      viewport: { width, height: Number(process.env.SCREENSHOT_HEIGHT ?? 844) },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (let startIndex = 0; startIndex < stepLists.length; startIndex += SCREENS_PER_TEST) {
      test(`screens from index ${startIndex} are accessible and fit`, async ({ app, page }) => {
        await app.openApp('/privacy', tables);
        for (const [url, ...buttonNames] of stepLists.slice(
          startIndex,
          startIndex + SCREENS_PER_TEST,
        )) {
          await test.step([url, ...buttonNames].join(' > '), async () => {
            await app.resetApp(url);
            if (tables)
              expect(await app.readTable('movements')).toHaveLength(tables.movements.length);
            await expect(page.getByRole('heading').first()).toBeVisible();
            for (const buttonName of buttonNames) await app.tapButton(buttonName);
            await assertScreenQuality(
              app,
              [name, url, ...buttonNames].join().replace(/\W+/g, '-').replace(/-$/, ''),
            );
          });
        }
      });
    }
  });
}
