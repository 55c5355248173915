import { splitWords } from '@/lib/text-search';
import { INPUT_UNIT_VALUES, type InputUnit } from '@/lib/units';

import type { MaterialCategory } from '../../schemas/material';

const UNIT_PATTERNS: Record<InputUnit, RegExp> = {
  g: /^(g|gr|gm|gram|gramme)s?$/,
  kg: /^(kg|kilo|kilogram|kilogramme)s?$/,
  oz: /^(oz|ounce)s?$/,
  lb: /^(lb|pound)s?$/,
  ml: /^(ml|millilit(er|re))s?$/,
  L: /^(l|ltr|lit(er|re))s?$/,
  'fl oz': /^(floz|fluid(oz|ounce))s?$/,
  pcs: /^(pc|piece|each|ea|count|ct|unit|item|jar|tin|wick|label|lid|sheet)s?$/,
};

/** In order of precedence within a name: a "jar label" is packaging, and a "wax dye" is dye. */
const CATEGORY_PATTERNS: Record<MaterialCategory, RegExp> = {
  packaging: /^(packaging|packing|box|boxe|label|bag|sticker|lid|tissue|ribbon|tag|mailer)s?$/,
  wick: /^wicks?$/,
  dye: /^(dye|colou?r|colou?rant|mica|pigment)s?$/,
  vessel: /^(vessel|jar|tin|container|tumbler|glass|glassware)s?$/,
  fragrance: /^(fragrance|scent|oil|essential|fo|eo)s?$/,
  wax: /^((bees)?waxe?|paraffin|soy)s?$/,
  other: /^(other|misc|miscellaneous|additive|tool|equipment)s?$/,
};
const HEADING_WORD_PATTERN =
  /^(and|candle|material|supplie|inventory|name|item|(sub|grand)?total|grand)s?$/;

export function findUnit(text: string): InputUnit | undefined {
  const name = text.toLowerCase().replace(/[\s.]/g, '');
  return INPUT_UNIT_VALUES.find((unit) => UNIT_PATTERNS[unit].test(name));
}

/** Finds the unit at the end of a header or a price: "Amount (lb)", "Cost per oz", "2.50/kg". */
export function findTrailingUnit(text: string): InputUnit | undefined {
  return findUnit(/(?:^|[\s(/_])((?:fl\.? ?)?[a-z]+)\.?\)?$/i.exec(text)?.[1] ?? '');
}

export function findCategory(text: string): MaterialCategory | undefined {
  const words = splitWords(text);
  return (Object.keys(CATEGORY_PATTERNS) as MaterialCategory[]).find((category) =>
    words.some((word) => CATEGORY_PATTERNS[category].test(word)),
  );
}

/** True for text such as "Fragrance oils", "Jars and lids" or "Total", which names no material. */
export function isHeadingText(text: string): boolean {
  const words = splitWords(text);
  return (
    words.length > 0 &&
    words.every(
      (word) =>
        !/^(soy|beeswax|paraffin)$/.test(word) &&
        (HEADING_WORD_PATTERN.test(word) || findCategory(word)),
    )
  );
}
