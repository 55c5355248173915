import { splitWords } from '@/lib/text-search';

import { getNameKey } from '../../queries/names';
import type { MaterialCategory } from '../../schemas/material';
import type { RecordTables } from '../../schemas/tables';
import { createNumberReader } from '../cell-values';
import { parseMaterialCells } from './material-cells';
import {
  MATERIAL_FIELDS,
  type MaterialCells,
  type MaterialChoices,
  type MaterialRowIssue,
  type MaterialRow,
  type MaterialSheet,
} from './types';
import { findCategory, isHeadingText } from './vocabulary';

const NUMBER_FIELDS = ['amount', 'cost', 'reorderLevel', 'density', 'packSize'] as const;

/** Resolves each row of a sheet to a material, or to the reason why it is skipped. */
export function resolveMaterialRows(
  tables: RecordTables,
  sheet: MaterialSheet,
  choices: MaterialChoices,
): MaterialRow[] {
  const selectCells = (cells: readonly string[]) =>
    Object.fromEntries(
      MATERIAL_FIELDS.map((field) => [field, cells[choices.columns[field] ?? -1] ?? '']),
    ) as MaterialCells;
  const header = selectCells(sheet.header);
  const rows = sheet.rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    texts: cells.filter(Boolean),
    cells: selectCells(cells),
  }));
  const readNumber = createNumberReader(
    new Set(rows.flatMap(({ cells }) => NUMBER_FIELDS.map((field) => cells[field]))),
    choices,
  );
  const takenNames = new Map<string, MaterialRowIssue['reason']>(
    tables.materials.map(({ name }) => [getNameKey(name), 'name_exists']),
  );
  let headingCategory: MaterialCategory | undefined;

  return rows.map(({ rowNumber, texts, cells: original }) => {
    const edit = choices.edits?.[rowNumber];
    const cells = typeof edit === 'object' ? edit : original;
    const skipRow = (reason: MaterialRowIssue['reason']) => ({
      rowNumber,
      cells,
      issue: { reason },
    });
    const fieldTexts = Object.values(cells).filter(Boolean);
    const [firstText = '', secondText] = fieldTexts.length > 0 ? fieldTexts : texts;
    if (edit === 'excluded') return skipRow('excluded');
    if (
      !edit &&
      !secondText &&
      (isHeadingText(firstText) || firstText === cells.category || firstText.endsWith(':'))
    ) {
      headingCategory = findCategory(firstText.split(/&|\band\b/i)[0] ?? '');
      return skipRow('heading');
    }
    if (splitWords(cells.name).length === 0) return skipRow('no_name');
    if (!edit && (cells.name === header.name || /^(sub|grand )?totals?:?$/i.test(cells.name)))
      return skipRow('heading');
    const name = cells.name.replace(/\s+/g, ' ');
    const nameConflict = takenNames.get(getNameKey(name));
    if (nameConflict) return skipRow(nameConflict);
    const result = parseMaterialCells(
      { ...cells, name },
      { ...choices, header, headingCategory, readNumber },
    );
    if ('reason' in result) return { rowNumber, cells, issue: result };
    takenNames.set(getNameKey(name), 'name_repeated');
    return { rowNumber, cells, material: result };
  });
}
