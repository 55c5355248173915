import {
  createEmptyTables,
  saveMaterial,
  saveRecipe,
  type CommandContext,
  type Tables,
} from '@/domain';

/** `packQuantity` is sold for about `packCost` minor units. */
export const SAMPLE_MATERIALS = [
  {
    id: 'soy-wax',
    name: 'Soy wax flakes',
    category: 'wax',
    unit: 'g',
    reorderLevel: 2000,
    packQuantity: 5000,
    packCost: 3900,
    supplierNote: '5 kg bags. Free shipping from four bags.',
  },
  {
    id: 'coconut-wax',
    name: 'Coconut wax',
    category: 'wax',
    unit: 'g',
    reorderLevel: 500,
    packQuantity: 2000,
    packCost: 2450,
  },
  {
    id: 'lavender-oil',
    name: 'Lavender oil',
    category: 'fragrance',
    unit: 'ml',
    densityGPerMl: 0.9,
    reorderLevel: 100,
    packQuantity: 500,
    packCost: 3400,
  },
  {
    id: 'fig-oil',
    name: 'Fig and cedar oil',
    category: 'fragrance',
    unit: 'g',
    reorderLevel: 150,
    packQuantity: 450,
    packCost: 3150,
    supplierNote: 'Takes about ten days to arrive.',
  },
  {
    id: 'vanilla-oil',
    name: 'Crème brûlée oil',
    category: 'fragrance',
    unit: 'g',
    reorderLevel: 100,
    packQuantity: 450,
    packCost: 2800,
  },
  {
    id: 'amber-jar',
    name: 'Amber jar, 9 oz',
    category: 'vessel',
    unit: 'pcs',
    reorderLevel: 36,
    packQuantity: 36,
    packCost: 5200,
    supplierNote: 'Cases of 36, lids included.',
  },
  {
    id: 'travel-tin',
    name: 'Travel tin, 4 oz',
    category: 'vessel',
    unit: 'pcs',
    reorderLevel: 10,
    packQuantity: 48,
    packCost: 3700,
  },
  {
    id: 'cotton-wick',
    name: 'Cotton wick CD 10',
    category: 'wick',
    unit: 'pcs',
    reorderLevel: 20,
    packQuantity: 100,
    packCost: 1150,
  },
  {
    id: 'label',
    name: 'Printed label',
    category: 'packaging',
    unit: 'pcs',
    reorderLevel: 30,
    packQuantity: 200,
    packCost: 4400,
  },
] as const;

const SOY = [{ materialId: 'soy-wax', percent: 100 }];
const BLEND = [
  { materialId: 'soy-wax', percent: 70 },
  { materialId: 'coconut-wax', percent: 30 },
];
const EXTRAS = [
  { materialId: 'cotton-wick', qtyPerUnit: 1 },
  { materialId: 'label', qtyPerUnit: 1 },
];
const JAR = { vesselMaterialId: 'amber-jar', fillWeightG: 200, waxes: BLEND, extras: EXTRAS };
const TIN = { vesselMaterialId: 'travel-tin', fillWeightG: 95, waxes: SOY, extras: EXTRAS };

const SAMPLE_RECIPES = [
  {
    ...TIN,
    id: 'lavender-tin',
    name: 'Lavender Tin',
    fragrances: [{ materialId: 'lavender-oil', parts: 1 }],
    fragranceLoadPct: 8,
    defaultPrice: 1200,
  },
  {
    ...JAR,
    id: 'fig-jar',
    name: 'Fig & Cedar Jar',
    fragrances: [{ materialId: 'fig-oil', parts: 1 }],
    fragranceLoadPct: 9,
    defaultPrice: 2400,
    notes: 'Warm the jars first for a smooth top.',
  },
  {
    ...JAR,
    id: 'vanilla-jar',
    name: 'Crème Brûlée Jar',
    fragrances: [
      { materialId: 'vanilla-oil', parts: 4 },
      { materialId: 'lavender-oil', parts: 1 },
    ],
    fragranceLoadPct: 10,
    defaultPrice: 2200,
  },
  {
    ...TIN,
    id: 'fig-tin',
    name: 'Fig & Cedar Tin',
    fragrances: [{ materialId: 'fig-oil', parts: 1 }],
    fragranceLoadPct: 9,
    defaultPrice: 1300,
  },
];

/** Returns tables with the sample materials and recipes, and no stock. */
export function createCatalogTables(context: CommandContext): Tables {
  const withMaterials = SAMPLE_MATERIALS.reduce(
    (tables, material) => saveMaterial(tables, material, context),
    createEmptyTables(),
  );
  return SAMPLE_RECIPES.reduce(
    (tables, recipe) => saveRecipe(tables, recipe, context),
    withMaterials,
  );
}
