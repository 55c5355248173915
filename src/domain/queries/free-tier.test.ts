import * as domain from '..';
import { createRecipeInput, createRecipeLedger } from '../../../dev/testing/ledger';

function addRecipes(ledger, recipeCount) {
  for (let index = 1; index < recipeCount; index += 1) ledger.addRecipe({ id: `recipe-${index}` });
}

const createReminderInput = (id) => ({ id, title: id, fireAt: '2027-02-01T09:00', repeat: 'none' });

test('creating and unarchiving count against five active recipes; editing does not', () => {
  const ledger = createRecipeLedger();
  addRecipes(ledger, 5);
  expect(ledger.getErrorCode(domain.saveRecipe, createRecipeInput({ id: 'sixth' }))).toBe(
    'recipe_limit',
  );
  expect(
    ledger.getErrorCode(domain.saveRecipe, createRecipeInput({ name: 'Renamed' })),
  ).toBeUndefined();
  ledger.runCommand(domain.setRecipeArchived, { id: 'recipe', archived: true });
  ledger.addRecipe({ id: 'sixth' });
  expect(ledger.getErrorCode(domain.setRecipeArchived, { id: 'recipe', archived: false })).toBe(
    'recipe_limit',
  );
});

test('creating and reopening count against three pending reminders', () => {
  const ledger = createRecipeLedger();
  for (const id of ['first', 'second', 'third'])
    ledger.runCommand(domain.saveReminder, createReminderInput(id));
  expect(ledger.getErrorCode(domain.saveReminder, createReminderInput('fourth'))).toBe(
    'reminder_limit',
  );
  ledger.runCommand(domain.completeReminder, { id: 'first' });
  ledger.runCommand(domain.saveReminder, createReminderInput('fourth'));
  expect(ledger.getErrorCode(domain.reopenReminder, { id: 'first' })).toBe('reminder_limit');
});

test('after Pro lapses eight recipes stay usable and a delete can be undone', () => {
  const ledger = createRecipeLedger();
  ledger.runCommand(domain.saveEntitlement, { isPro: true });
  addRecipes(ledger, 8);
  ledger.runCommand(domain.saveEntitlement, { isPro: false });
  ledger.addRecipe({ id: 'recipe-7', fillWeightG: 90 });
  ledger.pourBatch('batch', 2, { recipeId: 'recipe-7' });
  const previous = ledger.tables;
  ledger.runCommand(domain.removeRecipe, { id: 'recipe-3' });
  ledger.runCommand(domain.revertChange, { previous, next: ledger.tables });
  expect(ledger.tables).toEqual(previous);
  expect(ledger.getErrorCode(domain.saveRecipe, createRecipeInput({ id: 'ninth' }))).toBe(
    'recipe_limit',
  );
});
