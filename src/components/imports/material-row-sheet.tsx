import { useState } from 'react';

import { findCategory, type MaterialCells, type MaterialField, type MaterialRow } from '@/domain';
import { describeMaterialRowIssue, MATERIAL_FIELD_LABELS } from '@/messages/import-messages';
import { listOptions, MATERIAL_CATEGORY_LABELS } from '@/messages/labels';

import { ChoiceBox, LabeledTextBox } from '../forms';
import { Banner, Button, FieldRow, FormSheet, Row } from '../ui';

/** Corrects one row. Dismissing the sheet keeps what was typed. */
export function MaterialRowSheet({
  row: { rowNumber, cells, material, issue },
  onClose,
}: {
  row: MaterialRow;
  onClose(edit?: MaterialCells | 'excluded'): void;
}) {
  const [edited, setEdited] = useState<MaterialCells>();
  const values = edited ?? {
    ...cells,
    category: material?.category ?? findCategory(cells.category) ?? '',
  };
  const renderField = (field: MaterialField) => (
    <LabeledTextBox
      frameProps={{ label: MATERIAL_FIELD_LABELS[field] }}
      autoCorrect={false}
      value={values[field]}
      onChangeText={(text) => setEdited({ ...values, [field]: text })}
    />
  );
  return (
    <FormSheet
      title={`Row ${rowNumber}`}
      onClose={() => onClose(edited)}
      actions={
        <Row>
          <Button
            label="Leave out"
            variant="tinted"
            isFlexible
            onPress={() => onClose('excluded')}
          />
          <Button label="Done" isFlexible onPress={() => onClose(values)} />
        </Row>
      }
    >
      {issue && <Banner message={`${describeMaterialRowIssue(issue)}.`} />}
      {renderField('name')}
      <ChoiceBox
        label="Category"
        options={listOptions(MATERIAL_CATEGORY_LABELS)}
        value={values.category}
        onChange={(category) => setEdited({ ...values, category })}
      />
      <FieldRow>
        {renderField('amount')}
        {renderField('unit')}
      </FieldRow>
      <FieldRow>
        {renderField('cost')}
        {renderField('reorderLevel')}
      </FieldRow>
      {renderField('supplier')}
      {cells.density !== '' && renderField('density')}
      {cells.packSize !== '' && renderField('packSize')}
    </FormSheet>
  );
}
