import { useState } from 'react';

import { calculateRecipeCosting } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';

import { AmountField, useNumberSchemas } from '../forms';
import { Button, Card, Section } from '../ui';
import { PriceHelper } from './price-helper';
import type { RecipeFormApi } from './recipe-form';

export function RecipePriceFields({
  form,
  costing,
}: {
  form: RecipeFormApi;
  costing?: ReturnType<typeof calculateRecipeCosting>;
}) {
  const { formatAmountInput } = useFormatter();
  const { optionalAmount } = useNumberSchemas();
  const [isHelperOpen, setIsHelperOpen] = useState(false);
  return (
    <Section title="Price">
      <Card>
        <AmountField
          control={form.control}
          name="defaultPrice"
          label="Selling price (optional)"
          hint="Filled in for you on each new sale."
        />
        {costing && !isHelperOpen && (
          <Button
            label="Suggest a price"
            icon="calculator"
            variant="tinted"
            onPress={() => setIsHelperOpen(true)}
          />
        )}
        {isHelperOpen && (
          <PriceHelper
            unitCost={costing?.unitCost}
            ownPrice={optionalAmount.safeParse(form.getValues('defaultPrice')).data}
            isCostIncomplete={costing?.omissions !== undefined}
            onAccept={(price) => {
              form.setValue('defaultPrice', formatAmountInput(price), {
                shouldDirty: true,
                shouldValidate: true,
              });
              setIsHelperOpen(false);
            }}
          />
        )}
      </Card>
    </Section>
  );
}
