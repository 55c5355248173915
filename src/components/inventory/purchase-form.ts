import * as z from 'zod/mini';

import { createSelectionSchema, dateInputSchema, type NumberSchemas } from '../forms';

export function createPurchaseSchema(numbers: NumberSchemas) {
  return z.object({
    lines: z.array(
      z.object({
        id: z.string(),
        materialId: createSelectionSchema('Choose a material.'),
        quantity: numbers.positiveQuantity,
        totalCost: numbers.amount,
      }),
    ),
    shippingAndTax: numbers.amountOrZero,
    date: dateInputSchema,
  });
}
