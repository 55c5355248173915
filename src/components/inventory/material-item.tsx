import { router } from 'expo-router';

import { calculateShortage, isLowStock, type Material, type MaterialCategory } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { MATERIAL_CATEGORY_LABELS } from '@/messages/labels';

import { ListItem, type BadgeProps, type GlyphName } from '../ui';

const MATERIAL_ICONS: Record<MaterialCategory, GlyphName> = {
  wax: 'layers',
  fragrance: 'water',
  wick: 'flame',
  vessel: 'beaker',
  dye: 'color-palette',
  packaging: 'pricetag',
  other: 'cube',
};

export function getStockBadge(material: Material): BadgeProps | undefined {
  if (material.archived) return { label: 'Archived', accent: 'secondary' };
  return isLowStock(material)
    ? { label: 'Low', accent: calculateShortage(material) > 0 ? 'danger' : 'warning' }
    : undefined;
}

export function MaterialItem({ material }: { material: Material }) {
  const { formatInUnit } = useFormatter();
  return (
    <ListItem
      icon={MATERIAL_ICONS[material.category]}
      title={material.name}
      caption={MATERIAL_CATEGORY_LABELS[material.category]}
      value={formatInUnit(material.onHand, material.displayUnit)}
      valueColor={calculateShortage(material) > 0 ? 'danger' : 'text'}
      badge={getStockBadge(material)}
      onPress={() => router.push(`/materials/${material.id}`)}
    />
  );
}
