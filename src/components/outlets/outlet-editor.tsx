import { router } from 'expo-router';
import * as z from 'zod/mini';

import {
  removeOutlet,
  SALE_CHANNELS,
  saveOutlet,
  setOutletArchived,
  type Outlet,
  type SaleChannel,
} from '@/domain';
import { useArchiving } from '@/hooks/use-archiving';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { CHANNEL_LABELS, listOptions, TAX_MODE_LABELS } from '@/messages/labels';

import {
  AmountField,
  ChoiceField,
  EditorScreen,
  NameField,
  nameInputSchema,
  NumberField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Banner, Card, Disclosure, FieldRow, MenuButton } from '../ui';

function createSchema({ optionalRate, optionalAmount, optionalPricePercent }: NumberSchemas) {
  return z.object({
    name: nameInputSchema,
    channel: z.enum(SALE_CHANNELS),
    pricePercent: optionalPricePercent,
    commissionPercent: optionalRate,
    feePerCandle: optionalAmount,
    cardFeePercent: optionalRate,
    cardFeeFixed: optionalAmount,
    taxPercent: optionalRate,
    taxMode: z.enum(['included', 'added']),
  });
}

function OutletMenu({
  outlet,
  submitCommand,
}: {
  outlet: Outlet;
  submitCommand: ReturnType<typeof useCommand>;
}) {
  const { archiveAction, offerArchive } = useArchiving(setOutletArchived, outlet);
  return (
    <MenuButton
      title={outlet.name}
      actions={[
        { label: 'See its sales', onPress: () => router.push(`/sales?outletId=${outlet.id}`) },
        archiveAction,
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () =>
            submitCommand(removeOutlet, outlet, {
              message: 'Deleted',
              canUndo: true,
              onError: offerArchive,
            }),
        },
      ]}
    />
  );
}

interface OutletEditorProps {
  outlet?: Outlet;
  prefill?: { newId?: string; name?: string; channel?: SaleChannel };
}

export function OutletEditor({ outlet, prefill }: OutletEditorProps) {
  const { formatAmountInput, formatNumberInput } = useFormatter();
  const id = useRecordId(outlet?.id ?? prefill?.newId);
  const rates = {
    pricePercent: formatNumberInput(outlet?.pricePercent),
    commissionPercent: formatNumberInput(outlet?.commissionPercent),
    feePerCandle: formatAmountInput(outlet?.feePerCandle),
    cardFeePercent: formatNumberInput(outlet?.cardFeePercent),
    cardFeeFixed: formatAmountInput(outlet?.cardFeeFixed),
    taxPercent: formatNumberInput(outlet?.taxPercent),
  };
  const { form, control, submitCommand } = useEditor(createSchema, {
    name: (outlet ?? prefill)?.name ?? '',
    channel: (outlet ?? prefill)?.channel ?? 'market',
    ...rates,
    taxMode: outlet?.taxPercent !== undefined && !outlet.isTaxIncluded ? 'added' : 'included',
  });
  return (
    <EditorScreen
      title="Market or shop"
      subtitle={outlet?.archived ? 'Archived' : undefined}
      form={form}
      headerActions={outlet && <OutletMenu outlet={outlet} submitCommand={submitCommand} />}
      onSave={({ taxMode, ...fields }) =>
        submitCommand(
          saveOutlet,
          { id, ...fields, isTaxIncluded: taxMode === 'included' },
          { errorFields: { duplicate_name: 'name' } },
        )
      }
    >
      <Card>
        <NameField
          tableName="outlets"
          recordId={id}
          control={control}
          name="name"
          label="Name"
          autoFocus={!outlet && !prefill?.name}
        />
        <ChoiceField
          control={control}
          name="channel"
          label="Channel"
          options={listOptions(CHANNEL_LABELS)}
        />
      </Card>
      <Disclosure label="Prices, fees and tax" isExpanded={Object.values(rates).some(Boolean)}>
        <Banner
          accent="primary"
          message="All optional. These fill in new sales; past sales keep their amounts."
        />
        <Card>
          <NumberField
            control={control}
            name="pricePercent"
            label="Price"
            suffix="% of the recipe’s"
            placeholder="100"
          />
          <FieldRow>
            <NumberField control={control} name="commissionPercent" label="Commission" suffix="%" />
            <AmountField control={control} name="feePerCandle" label="Fee per candle" />
          </FieldRow>
          <FieldRow>
            <NumberField control={control} name="cardFeePercent" label="Card fee" suffix="%" />
            <AmountField control={control} name="cardFeeFixed" label="Card fee per sale" />
          </FieldRow>
          <NumberField control={control} name="taxPercent" label="Tax rate" suffix="%" />
          <ChoiceField
            control={control}
            name="taxMode"
            label="Tax is"
            options={listOptions(TAX_MODE_LABELS)}
          />
        </Card>
      </Disclosure>
    </EditorScreen>
  );
}
