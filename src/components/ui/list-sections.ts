import type { IsoDate } from '@/lib/calendar';
import { groupByKey, sortByKey } from '@/lib/collections';

import type { ListSection } from './list-screen';

/** Groups rows by day or month, newest first; rows of one day are in reverse entry order. */
export function createDatedSections<Row extends { date: IsoDate }>(
  rows: readonly Row[],
  interval: 'day' | 'month',
): ListSection<Row>[] {
  const groups = groupByKey(rows, ({ date }) => (interval === 'day' ? date : date.slice(0, 7)));
  return sortByKey(groups, ([key]) => key)
    .reverse()
    .map(([key, items]) => ({
      key,
      items: (interval === 'day' ? items : sortByKey(items, ({ date }) => date)).reverse(),
    }));
}

/** Lists active rows without a title, then archived rows under one. */
export function createArchiveSections<Row extends { archived: boolean }>(
  rows: readonly Row[],
): ListSection<Row>[] {
  return [
    { key: '', items: rows.filter(({ archived }) => !archived) },
    { key: 'Archived', items: rows.filter(({ archived }) => archived) },
  ];
}
