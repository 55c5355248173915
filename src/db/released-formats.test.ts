// The fixtures are data written by released formats. They are never edited or regenerated.
import * as domain from '@/domain';

import { createDevice } from '../../dev/testing/device';
import { JANUARY } from '../../dev/testing/ledger';
import { parseBackup } from './backup-format';
import backupV1 from './fixtures/backup-v1.json';
import storageV1 from './fixtures/storage-v1.json';

const EXPECTED_PROFIT = {
  revenue: 7200,
  fees: 187,
  costOfGoodsSold: 1762,
  expenses: 4000,
  profit: 1251,
  stockLosses: 1087,
};

test('format 1 storage opens whole', () => {
  const { tables, recoveryReason } = createDevice(storageV1).openStore().state.getState();
  expect(recoveryReason).toBeUndefined();
  expect(tables).toMatchObject({ ...backupV1.tables, entitlement: { isPro: true } });
  expect(domain.calculateProfit(tables, JANUARY)).toEqual(EXPECTED_PROFIT);
});

test('a format 1 backup opens whole', () => {
  const { tables } = parseBackup(JSON.stringify(backupV1));
  expect(tables).toMatchObject(backupV1.tables);
  expect(domain.calculateProfit(tables, JANUARY)).toEqual(EXPECTED_PROFIT);
});
