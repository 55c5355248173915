import { readFile } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

import { createReplicatedStorage } from '@/db/replicated-storage';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { NOW } from '../../dev/testing/ledger';

function createStorageContents(tables) {
  const { contents, createKeyValueStore } = createMemoryStorage();
  createReplicatedStorage(createKeyValueStore).commitTables(tables);
  return contents;
}

/** Returns the localStorage entries in which MMKV's web build would hold `contents`. */
function createStorageEntries(contents) {
  return Object.entries(contents).flatMap(([id, values]) =>
    Object.entries(values).map(([key, value]) => [`${id}\\${key}`, value]),
  );
}

/** Drives the app through what is visible and named, as a user would. */
function createDriver(page) {
  const selectVisible = (locator) => locator.filter({ visible: true });
  const app = {
    page,
    openApp: (url = '/', tables?) => app.openStorage(url, tables && createStorageContents(tables)),
    async openStorage(url, contents) {
      await page.clock.install({ time: NOW });
      await page.addInitScript(() => {
        window.tapCount = 0;
        const isField = ({ target }) => target.matches('input, textarea');
        addEventListener(
          'pointerdown',
          (event) => (window.tapCount += Number(!isField(event))),
          true,
        );
        addEventListener('focusin', (event) => (window.tapCount += Number(isField(event))), true);
      });
      if (contents) {
        await page.addInitScript((entries) => {
          if (sessionStorage.getItem('isSeeded')) return;
          sessionStorage.setItem('isSeeded', 'true');
          localStorage.clear();
          for (const [key, value] of entries) localStorage.setItem(key, value);
        }, createStorageEntries(contents));
      }
      await page.goto(url);
    },
    /** Relaunches at `url` with the tables that were given to `openApp`. */
    async resetApp(url) {
      await page.evaluate(() => sessionStorage.removeItem('isSeeded'));
      await page.goto(url);
    },
    getButton: (name, scope = page) => scope.getByRole('button', { name, exact: true }),
    getField: (label) =>
      selectVisible(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))),
    getText: (text) => selectVisible(page.getByText(text)),
    getItem: (text, scope = page) =>
      selectVisible(scope.getByTestId('list-item')).filter({ hasText: text }),
    getSection: (name) => page.getByRole('group', { name, exact: true }),
    getFigure: (testId = 'main-figure') => selectVisible(page.getByTestId(testId)),
    getDialog: () => page.getByRole('dialog'),
    tapButton: (name) => app.getButton(name).last().click(),
    tapItem: (text) => app.getItem(text).first().click(),
    tapTab: (name) => page.getByRole('tab', { name }).click(),
    selectChoice: (name) => page.getByRole('radio', { name, exact: true }).click(),
    selectOption: (text) => app.getItem(text, app.getDialog()).first().click(),
    async selectMenuAction(name) {
      await app.tapButton('More actions');
      await app.getButton(name, app.getDialog()).click();
    },
    async pickOption(label, text) {
      await app.tapButton(new RegExp(`^${label},`));
      await app.selectOption(text);
    },
    /** Fills the last field with each label. */
    async fillFields(values) {
      for (const [label, value] of Object.entries(values))
        await app.getField(label).last().fill(value);
    },
    async saveFields(values = {}) {
      await app.fillFields(values);
      await app.tapButton('Save');
    },
    /** Counts the taps since the page loaded. A field that takes focus by itself or is filled is one. */
    countTaps: () => page.evaluate(() => window.tapCount),
    expectText: (text) => expect(app.getText(text).first()).toBeVisible(),
    readTable: (tableName) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `records-a\\${tableName}`),
    setPreviewOptions: (options) =>
      page.evaluate((values) => Object.assign(window.pourbookPreview.options, values), options),
    listScheduledTitles: () =>
      page.evaluate(() =>
        window.pourbookPreview.notifications.listRequests().map(({ title }) => title),
      ),
    /** Emits the AppState change for `visibilityState`: 'visible' or 'hidden'. */
    setVisibility: (visibilityState) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState),
    async downloadFile(buttonName) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        app.tapButton(buttonName),
      ]);
      return {
        name: download.suggestedFilename(),
        content: await readFile(await download.path(), 'utf8'),
      };
    },
    uploadBackup: (content) => app.uploadFile('Choose a backup file', content),
    async uploadFile(buttonName, content) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.tapButton(buttonName),
      ]);
      await chooser.setFiles({
        name: 'upload',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
  };
  return app;
}

/** Every test also fails on a console error, an uncaught error or a request to another origin. */
export const test = base.extend({
  expectedErrorText: [undefined, { option: true }],
  app: async ({ page, baseURL, expectedErrorText }, runTest) => {
    const errorMessages = [];
    page.on(
      'console',
      (message) => message.type() === 'error' && errorMessages.push(message.text()),
    );
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on(
      'request',
      (request) =>
        new URL(request.url()).origin !== baseURL &&
        !request.url().startsWith('data:') &&
        errorMessages.push(request.url()),
    );
    await runTest(createDriver(page));
    expect(
      errorMessages.filter((message) => !expectedErrorText || !message.includes(expectedErrorText)),
    ).toEqual([]);
  },
});

export { expect };
