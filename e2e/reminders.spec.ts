import * as domain from '@/domain';

import { createPouredLedger } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

function createTables(...reminders) {
  const ledger = createPouredLedger();
  ledger.planBatch('planned', 5);
  for (const reminder of reminders)
    ledger.runCommand(domain.saveReminder, {
      title: reminder.id,
      fireAt: '2027-01-07T09:00',
      repeat: 'none',
      ...reminder,
    });
  return ledger.tables;
}

for (const trigger of ['relaunch', 'clock poll']) {
  test(`an accepted cure reminder cures its batch at the next ${trigger}`, async ({
    app,
    page,
  }) => {
    await app.openApp('/batches/planned/pour', createTables());
    await app.tapButton('Mark poured');
    await app.tapButton('Remind me');
    await expect(app.getItem('Lavender Tin #2 is ready')).toContainText('Thu 21 Jan 2027, 9:00 AM');
    await expect.poll(app.listScheduledTitles).toEqual(['Lavender Tin #2 is ready']);
    await page.clock.setSystemTime(new Date('2027-01-21T09:01'));
    await (trigger === 'relaunch' ? page.reload() : page.clock.fastForward(11_000));
    await expect.poll(async () => (await app.readTable('batches'))[1].status).toBe('cured');
    await expect(app.getButton('Write off')).toBeVisible();
  });
}

test('the reminder limit does not block a pour, and buying Pro then saves the reminder', async ({
  app,
}) => {
  await app.openApp(
    '/batches/planned/pour',
    createTables({ id: 'first' }, { id: 'second' }, { id: 'third' }),
  );
  await app.tapButton('Mark poured');
  await app.tapButton('Remind me');
  await app.expectText('Finish one, or go Pro');
  expect((await app.readTable('batches'))[1].status).toBe('poured');
  expect(await app.readTable('reminders')).toHaveLength(3);
  await app.tapButton('Purchase');
  await expect(app.getItem('Lavender Tin #2 is ready')).toBeVisible();
});

test('reminders are snoozed, completed, reopened, and deleted with undo', async ({ app, page }) => {
  await app.openApp(
    '/reminders',
    createTables({ id: 'Single' }, { id: 'Series', repeat: 'weekly' }),
  );
  await page.getByRole('checkbox', { name: 'Series' }).click();
  await expect(app.getItem('Thu 14 Jan 2027')).toContainText('Series');
  await expect(app.getItem('Single')).toContainText('Overdue');
  await app.tapButton('Snooze Single');
  await app.tapButton('For a day');
  await expect(app.getItem('Single')).toContainText('Snoozed · Fri 8 Jan 2027');
  const checkbox = page.getByRole('checkbox', { name: 'Single' });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await checkbox.click();
  await app.tapButton(/^Single/);
  await app.tapButton('Delete reminder');
  await expect(checkbox).toHaveCount(0);
  await app.tapButton('Undo');
  await expect(checkbox).not.toBeChecked();
});

test('a restock reminder is prefilled, and a scheduling error does not fail its save', async ({
  app,
}) => {
  await app.openApp('/materials/wax?notifications=failing', createTables());
  await app.selectMenuAction('Remind me to restock');
  await app.saveFields();
  await expect(app.getSection('Reminders')).toContainText('Restock wax');
  await app.expectText('some alerts couldn’t be scheduled');
  await app.setPreviewOptions({ notifications: 'granted' });
  await app.tapButton('Try again');
  await expect.poll(app.listScheduledTitles).toEqual(['Restock wax']);
});

test('a notification tap opens its record from a cold start or while running, else the list', async ({
  app,
  page,
}) => {
  const tapNotification = (id) =>
    page.evaluate(
      (reminderId) => window.pourbookPreview.notifications.tapNotification(reminderId),
      id,
    );
  await app.openApp(
    '/?tappedReminder=check',
    createTables({ id: 'check', batchId: 'batch' }, { id: 'restock', materialId: 'wax' }),
  );
  await expect(page.getByRole('heading', { name: 'Lavender Tin #1' })).toBeVisible();
  await tapNotification('restock');
  await expect(app.getFigure()).toHaveText('3,000 g');
  await tapNotification('deleted');
  await expect(page).toHaveURL('/reminders');
});

test('a double-tapped tick completes one occurrence, which can be reopened later', async ({
  app,
  page,
}) => {
  await app.openApp(
    '/reminders',
    createTables(
      { id: 'Rent', fireAt: '2027-03-05T09:00', repeat: 'monthly' },
      { id: 'Order', fireAt: '2027-03-09T09:00', materialId: 'wax' },
    ),
  );
  await page.getByRole('checkbox', { name: 'Rent' }).dblclick({ delay: 40 });
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await expect(app.getItem('Rent')).toContainText(['5 Apr 2027', '5 Mar 2027']);
  await assertScreenQuality(app, 'state-reminders');
  await page.getByRole('checkbox', { checked: true }).click();
  await expect(app.getItem('Rent')).toContainText('5 Mar 2027');
  await app.tapButton('Open wax');
  await expect(page).toHaveURL('/materials/wax');
});

test('the editor shows the listed date of a long-running or snoozed reminder', async ({
  app,
  page,
}) => {
  await app.openApp(
    '/reminders',
    createTables({ id: 'Count', fireAt: '2026-10-05T09:00', repeat: 'weekly' }),
  );
  await page.getByRole('checkbox', { name: 'Count' }).click();
  await app.tapButton(/11 Jan 2027/);
  await expect(app.getField('Date')).toHaveValue('2027-01-11');
  await app.saveFields({ Time: '18:00' });
  await app.tapButton('Snooze Count');
  await app.tapButton('For a day');
  await app.tapButton(/Snoozed · Tue 12 Jan 2027, 6:00 PM/);
  await expect(app.getField('Date')).toHaveValue('2027-01-12');
  await assertScreenQuality(app, 'state-snoozed');
  await app.tapButton('Cancel snooze');
  await expect(app.getField('Date')).toHaveValue('2027-01-11');
});

test('without notifications a cured batch shows as ready, and Cured can be undone', async ({
  app,
  page,
}) => {
  await app.openApp(
    '/?notifications=denied',
    createTables({ id: 'cure', kind: 'cure_ready', batchId: 'batch', fireAt: '2027-01-21T09:00' }),
  );
  await page.clock.setSystemTime(new Date('2027-01-21T15:00'));
  await page.reload();
  await app.getItem('Lavender Tin #1', app.getSection('Ready')).click();
  await app.selectMenuAction('Mark not cured');
  await page.reload();
  await expect(app.getButton('Mark cured')).toBeVisible();
});

test('a scheduling call that hangs times out, and later changes are scheduled', async ({
  app,
  page,
}) => {
  await app.openApp(
    '/reminders?notifications=hanging',
    createTables({ id: 'First', fireAt: '2027-02-01T09:00' }),
  );
  await expect(app.getItem('First')).toBeVisible();
  await page.clock.runFor(11_000);
  await app.expectText('some alerts couldn’t be scheduled');
  await app.setPreviewOptions({ notifications: 'granted' });
  await app.tapButton('Add reminder');
  await app.saveFields({ Title: 'Second' });
  await expect.poll(app.listScheduledTitles).toEqual(['Second', 'First']);
});
