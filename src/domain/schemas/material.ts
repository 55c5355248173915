import * as z from 'zod/mini';

import { RANGES } from '@/constants/limits';
import { INPUT_UNIT_VALUES, STOCK_UNITS, type StockUnit } from '@/lib/units';

import {
  computedQuantitySchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  noteSchema,
  unitCostSchema,
} from './fields';

export const MATERIAL_CATEGORIES = [
  'wax',
  'fragrance',
  'wick',
  'vessel',
  'dye',
  'packaging',
  'other',
] as const;

export type MaterialCategory = (typeof MATERIAL_CATEGORIES)[number];

/** The stock units that each category accepts, default first. */
export const CATEGORY_UNITS: Record<MaterialCategory, readonly [StockUnit, ...StockUnit[]]> = {
  wax: ['g', 'ml'],
  fragrance: ['g', 'ml'],
  wick: ['pcs', 'g', 'ml'],
  vessel: ['pcs'],
  dye: ['g', 'ml', 'pcs'],
  packaging: ['pcs', 'g', 'ml'],
  other: ['pcs', 'g', 'ml'],
};

export const densitySchema = createNumberSchema(RANGES.density);

export const materialSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: z.enum(MATERIAL_CATEGORIES),
  unit: z.enum(STOCK_UNITS),
  reorderLevel: createNumberSchema(RANGES.quantity),
  packSize: z.optional(createNumberSchema(RANGES.positiveQuantity)),
  supplierNote: noteSchema,
  /** Present exactly when `unit` is ml. */
  densityGPerMl: z.optional(densitySchema),
  archived: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
  /** Derived. */
  onHand: computedQuantitySchema,
  /** Derived. */
  avgUnitCost: unitCostSchema,
  /** Derived: the `inputUnit` of the last purchase or opening stock, else the unit of the settings. */
  displayUnit: z.enum(INPUT_UNIT_VALUES),
});

export type Material = z.infer<typeof materialSchema>;
