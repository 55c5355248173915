import { useMemo, useState } from 'react';

import {
  guessCostBasis,
  resolveMaterialRows,
  type CostBasis,
  type ImportedMaterial,
  type MaterialChoices,
  type MaterialRowIssue,
  type MaterialRow,
  type MaterialSheet,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { sumBy } from '@/lib/collections';
import { INPUT_UNITS, type InputUnit } from '@/lib/units';
import { describeMaterialRowIssue } from '@/messages/import-messages';
import { listOptions, MATERIAL_CATEGORY_LABELS } from '@/messages/labels';
import { joinCaption, truncateNote } from '@/messages/phrases';

import { ChoiceBox, SaveBar } from '../forms';
import { Card, ListItem, ListScreen, NO_MATCHES } from '../ui';
import { MaterialColumnList } from './material-column-list';
import { MaterialRowSheet } from './material-row-sheet';

const UNIT_OPTIONS = [...INPUT_UNITS.g, ...INPUT_UNITS.ml].map((unit) => ({
  value: unit,
  label: unit,
}));
const INTENDED_SKIP_REASONS: readonly MaterialRowIssue['reason'][] = [
  'heading',
  'excluded',
  'name_exists',
];

export function MaterialImportPreview({
  sheet,
  onConfirm,
}: {
  sheet: MaterialSheet;
  onConfirm(materials: ImportedMaterial[]): void;
}) {
  const tables = useTables();
  const { formatInUnit, formatCurrency, formatUnitCost } = useFormatter();
  const [choices, setChoices] = useState<MaterialChoices>({
    columns: sheet.guessedColumns,
    costBasis: guessCostBasis(sheet, sheet.guessedColumns),
  });
  const [openRow, setOpenRow] = useState<MaterialRow>();
  const updateChoices = (changed: Partial<MaterialChoices>) =>
    setChoices({ ...choices, ...changed });
  const rows = useMemo(() => resolveMaterialRows(tables, sheet, choices), [tables, sheet, choices]);
  const materials = rows.flatMap(({ material }) => material ?? []);
  const hasIssue = (reason: MaterialRowIssue['reason']) =>
    rows.some(({ issue }) => issue?.reason === reason);
  const needsFix = ({ issue }: MaterialRow) =>
    issue !== undefined && !INTENDED_SKIP_REASONS.includes(issue.reason);
  const blockingMessage = hasIssue('missing_cost_basis')
    ? 'Choose what the cost is for.'
    : materials.length === 0
      ? 'No row can be added yet.'
      : undefined;

  function renderRow(row: MaterialRow) {
    const { rowNumber, cells, material, issue } = row;
    const { quantity = 0, totalCost, inputUnit = 'pcs' } = material ?? {};
    return (
      <ListItem
        title={truncateNote(cells.name || cells.category) || 'No name'}
        caption={joinCaption(
          issue && `Row ${rowNumber}: ${describeMaterialRowIssue(issue)}`,
          material && MATERIAL_CATEGORY_LABELS[material.category],
          totalCost !== undefined && formatUnitCost(totalCost / quantity, inputUnit),
        )}
        captionColor={needsFix(row) ? 'danger' : undefined}
        value={material && (quantity > 0 ? formatInUnit(quantity, inputUnit) : 'No stock')}
        valueCaption={
          material && (totalCost === undefined ? 'No cost yet' : formatCurrency(totalCost))
        }
        onPress={() => setOpenRow(row)}
      />
    );
  }

  return (
    <>
      <ListScreen
        title="Check materials"
        subtitle="Tap a row to correct it."
        header={
          <Card>
            <MaterialColumnList
              sheet={sheet}
              columns={choices.columns}
              onChange={(columns) =>
                updateChoices(
                  columns.cost === choices.columns.cost
                    ? { columns }
                    : { columns, costBasis: guessCostBasis(sheet, columns) },
                )
              }
            />
            {(choices.columns.cost !== undefined || hasIssue('missing_cost_basis')) && (
              <ChoiceBox<CostBasis | ''>
                label="The cost is for"
                options={listOptions({ total: 'The whole amount', per_unit: 'One unit' })}
                value={choices.costBasis ?? ''}
                onChange={(value) => updateChoices({ costBasis: value || undefined })}
              />
            )}
            {(choices.defaultUnit ?? hasIssue('missing_unit')) && (
              <ChoiceBox<InputUnit | ''>
                label="Wax, oil and dye without a unit are in"
                options={UNIT_OPTIONS}
                value={choices.defaultUnit ?? ''}
                onChange={(value) => updateChoices({ defaultUnit: value || undefined })}
              />
            )}
            {(choices.decimalSeparator ?? hasIssue('ambiguous_number')) && (
              <ChoiceBox<'.' | ',' | ''>
                label="Decimals follow"
                options={listOptions({ '.': 'A dot', ',': 'A comma' })}
                value={choices.decimalSeparator ?? ''}
                onChange={(value) => updateChoices({ decimalSeparator: value || undefined })}
              />
            )}
          </Card>
        }
        sections={[
          { key: 'Skipped unless you fix them', items: rows.filter(needsFix) },
          { key: 'To add', items: rows.filter(({ material }) => material) },
          { key: 'Skipped', items: rows.filter((row) => row.issue && !needsFix(row)) },
        ]}
        getSectionTitle={({ key, items }) => ({ title: key, value: String(items.length) })}
        getItemKey={({ rowNumber }) => String(rowNumber)}
        renderItem={renderRow}
        emptyView={NO_MATCHES}
        footer={
          <SaveBar
            saveLabel={`Import ${materials.length}`}
            summary={{
              label: 'Stock value',
              value: formatCurrency(sumBy(materials, ({ totalCost = 0 }) => totalCost)),
            }}
            error={blockingMessage}
            onPress={() => blockingMessage ?? onConfirm(materials)}
          />
        }
      />
      {openRow && (
        <MaterialRowSheet
          row={openRow}
          onClose={(edit) => {
            setOpenRow(undefined);
            if (edit) updateChoices({ edits: { ...choices.edits, [openRow.rowNumber]: edit } });
          }}
        />
      )}
    </>
  );
}
