import * as domain from '@/domain';

type MaterialInput = Parameters<typeof domain.saveMaterial>[1];
/** One pack is sold for about `packCost` minor units. */
export type CatalogMaterial = MaterialInput & { packSize: number; packCost: number };
export type Catalog = ReturnType<typeof createCatalog>;

const SUPPLIES: CatalogMaterial[] = [
  {
    id: 'soy-wax',
    name: 'Soy wax flakes',
    category: 'wax',
    unit: 'g',
    reorderLevel: 2000,
    packSize: 5000,
    packCost: 3900,
    supplierNote: 'Free shipping from four bags.',
  },
  {
    id: 'coconut-wax',
    name: 'Coconut wax',
    category: 'wax',
    unit: 'g',
    reorderLevel: 500,
    packSize: 2000,
    packCost: 2450,
  },
  ...(
    [
      ['travel-tin', 'Travel tin, 4 oz', 'vessel', 48, 3700],
      ['amber-jar', 'Amber jar, 9 oz', 'vessel', 36, 5200],
      ['tumbler', 'Glass tumbler, 13 oz', 'vessel', 24, 6100],
      ['cotton-wick', 'Cotton wick CD 10', 'wick', 100, 1150],
      ['wood-wick', 'Wood wick', 'wick', 50, 1600],
      ['label', 'Printed label', 'packaging', 200, 4400],
      ['gift-box', 'Kraft box', 'packaging', 50, 3400],
    ] as const
  ).map(([id, name, category, packSize, packCost]) => ({
    id,
    name,
    category,
    unit: 'pcs' as const,
    reorderLevel: 12,
    packSize,
    packCost,
  })),
];

/** Each scent has its own oil, and a blend has a fifth of another scent's. */
const SCENTS: [id: string, name: string, blendedId?: string][] = [
  ['lavender', 'Lavender'],
  ['fig', 'Fig & Cedar'],
  ['vanilla', 'Crème Brûlée', 'lavender'],
  ['amber', 'Amber Smoke', 'vanilla'],
  ['fir', 'Balsam Fir'],
  ['citrus', 'Bitter Orange'],
  ['coffee', 'Dark Roast', 'vanilla'],
  ['linen', 'Fresh Linen'],
  ['peony', 'Peony'],
  ['pumpkin', 'Pumpkin Chai', 'citrus'],
  ['salt', 'Sea Salt'],
  ['tomato', 'Tomato Leaf'],
];

const SOY = [{ materialId: 'soy-wax', percent: 100 }];
const BLEND = [
  { materialId: 'soy-wax', percent: 70 },
  { materialId: 'coconut-wax', percent: 30 },
];
const SIZES = [
  {
    size: 'Tin',
    vesselMaterialId: 'travel-tin',
    fillWeightG: 95,
    waxes: SOY,
    fragranceLoadPct: 8,
    defaultPrice: 1200,
    extraIds: ['cotton-wick', 'label'],
  },
  {
    size: 'Jar',
    vesselMaterialId: 'amber-jar',
    fillWeightG: 200,
    waxes: BLEND,
    fragranceLoadPct: 10,
    defaultPrice: 2200,
    extraIds: ['cotton-wick', 'label'],
    notes: 'Warm the jars first for a smooth top.',
  },
  {
    size: 'Tumbler',
    vesselMaterialId: 'tumbler',
    fillWeightG: 300,
    waxes: BLEND,
    fragranceLoadPct: 9,
    defaultPrice: 3200,
    extraIds: ['wood-wick', 'label', 'gift-box'],
  },
];

const MARKET_RATES = {
  cardFeePercent: 2.6,
  cardFeeFixed: 10,
  taxPercent: 8.25,
  isTaxIncluded: true,
};
const OUTLETS: Omit<domain.Outlet, 'archived'>[] = [
  { id: 'saturday-market', name: 'Saturday market', channel: 'market', ...MARKET_RATES },
  {
    id: 'online-shop',
    name: 'Online shop',
    channel: 'own_shop',
    cardFeePercent: 2.9,
    cardFeeFixed: 30,
  },
  { id: 'gift-shop', name: 'Gift shop', channel: 'wholesale', pricePercent: 50 },
];

/** Returns the sample's catalog, or one with 30 recipes, 40 materials and 3 outlets per unit of `scale`. */
export function createCatalog(scale?: number) {
  const createMore = <Item>(count: number, createItem: (number: number) => Item) =>
    Array.from({ length: scale ? count : 0 }, (_, index) => createItem(index + 1));
  const [scentCount, materialCount, outletCount] = scale
    ? [10 * scale, 40 * scale, 3 * scale]
    : [SCENTS.length, 0, 0];
  const scents = SCENTS.concat(
    createMore<[string, string]>(scentCount, (number) => [`scent-${number}`, `Scent ${number}`]),
  ).slice(0, scentCount);
  const oils = scents.map(([id, name], index): CatalogMaterial => ({
    id: `${id}-oil`,
    name: `${name} oil`,
    category: 'fragrance',
    ...(id === 'lavender' ? { unit: 'ml', densityGPerMl: 0.9 } : { unit: 'g' }),
    reorderLevel: 50,
    packSize: 450,
    packCost: 2800 + 150 * (index % 5),
  }));
  const trims = createMore(
    materialCount - SUPPLIES.length - oils.length,
    (number): CatalogMaterial => ({
      id: `trim-${number}`,
      name: `Trim ${number}`,
      category: 'packaging',
      unit: 'pcs',
      reorderLevel: 5,
      packSize: 100,
      packCost: 900,
    }),
  );
  const recipes = scents
    .flatMap((scent) => SIZES.map((size) => ({ scent, ...size })))
    .map(({ scent: [id, name, blendedId], size, extraIds, ...fields }, index) => ({
      ...fields,
      id: `${id}-${size.toLowerCase()}`,
      name: `${name} ${size}`,
      fragrances: blendedId
        ? [
            { materialId: `${id}-oil`, parts: 4 },
            { materialId: `${blendedId}-oil`, parts: 1 },
          ]
        : [{ materialId: `${id}-oil`, parts: 1 }],
      extras: extraIds
        .concat(trims[index]?.id ?? [])
        .map((materialId) => ({ materialId, qtyPerUnit: 1 })),
    }));
  const fairs = createMore(outletCount - OUTLETS.length, (number) => ({
    id: `fair-${number}`,
    name: `Fair ${number}`,
    channel: 'market' as const,
    ...MARKET_RATES,
  }));
  return { materials: [...SUPPLIES, ...oils, ...trims], recipes, outlets: [...OUTLETS, ...fairs] };
}
