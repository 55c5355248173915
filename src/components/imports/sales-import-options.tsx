import { router } from 'expo-router';
import { useState } from 'react';

import {
  DEFAULT_IMPORT_OUTLETS,
  findImportOutlet,
  findRow,
  type SalesImportInput,
  type SalesImportPlan,
} from '@/domain';
import { useTables } from '@/hooks/use-tables';
import type { MinorUnits } from '@/lib/decimal';
import { sortByName } from '@/lib/text-search';
import { listOptions } from '@/messages/labels';
import { formatCount } from '@/messages/phrases';

import { ChoiceBox } from '../forms';
import { Banner, Card, ItemGroup, OptionSheet, ValueRow } from '../ui';

interface SalesImportOptionsProps {
  input: SalesImportInput;
  plan: SalesImportPlan;
  feeChange: MinorUnits;
  onChange(changed: Partial<SalesImportInput>): void;
  onEditMatches(): void;
}

/** The choices that a file leaves to the maker. Each appears only when it makes a difference. */
export function SalesImportOptions({
  input,
  plan,
  feeChange,
  onChange,
  onEditMatches,
}: SalesImportOptionsProps) {
  const tables = useTables();
  const [isOutletSheetOpen, setIsOutletSheetOpen] = useState(false);
  const { file, products, skipsShortOrders, returnsCandles } = input;
  const outlet =
    findRow(tables, 'outlets', input.outletId) ?? findImportOutlet(tables, file.source);
  const { name, channel } = outlet ?? DEFAULT_IMPORT_OUTLETS[file.source];
  const openOutletEditor = () =>
    router.push(
      outlet ? `/outlets/${outlet.id}` : { pathname: '/outlets/new', params: { name, channel } },
    );
  const feesMessage =
    feeChange > 0
      ? `This file has no fees, so they’re estimated from the rates of ${name}.`
      : 'This file has no fees, and none are estimated.';

  return (
    <>
      <ItemGroup>
        <ValueRow
          title="Sold at"
          value={name}
          onPress={tables.outlets.length > 0 ? () => setIsOutletSheetOpen(true) : undefined}
        />
        {products.length > 0 && (
          <ValueRow title="Products" value={`${products.length} matched`} onPress={onEditMatches} />
        )}
      </ItemGroup>
      {plan.addedOrderCount > 0 && (
        <Banner
          accent={feeChange > 0 ? 'primary' : 'warning'}
          message={
            file.source === 'etsy_items'
              ? `${feesMessage} Import the monthly statement next for the real ones.`
              : feesMessage
          }
          action={{ label: 'Set the rates', onPress: openOutletEditor }}
        />
      )}
      {plan.shortOrderCount > 0 && (
        <Card>
          <ChoiceBox
            label={`${formatCount(plan.shortOrderCount, 'order needs', 'orders need')} more candles than you had logged`}
            hint="Added candles have their recipe’s cost, and can move to a pour that you log later."
            options={listOptions({ add: 'Add the candles', skip: 'Leave them out' })}
            value={skipsShortOrders ? 'skip' : 'add'}
            onChange={(value) => onChange({ skipsShortOrders: value === 'skip' })}
          />
        </Card>
      )}
      {plan.fullRefundCount > 0 && (
        <Card>
          <ChoiceBox
            label={`Did the candles of ${formatCount(plan.fullRefundCount, 'full refund')} come back?`}
            options={listOptions({ no: 'No', yes: 'Back in stock' })}
            value={returnsCandles ? 'yes' : 'no'}
            onChange={(value) => onChange({ returnsCandles: value === 'yes' })}
          />
        </Card>
      )}
      {isOutletSheetOpen && (
        <OptionSheet
          title="Sold at"
          options={sortByName(tables.outlets)
            .filter(({ archived }) => !archived)
            .map((row) => ({ value: row.id, label: row.name }))}
          selectedValue={outlet?.id}
          onSelect={(outletId) => onChange({ outletId })}
          onClose={() => setIsOutletSheetOpen(false)}
        />
      )}
    </>
  );
}
