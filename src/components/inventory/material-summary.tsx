import { router } from 'expo-router';

import {
  calculateMaterialValue,
  calculateReservedStock,
  calculateShortage,
  getKnownUnitCost,
  listRecipesUsingMaterial,
  type Material,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';

import { LinkedReminders } from '../reminders/linked-reminders';
import { Banner, ExpandableGroup, FigureCard, ItemGroup, ListItem, Section, ValueRow } from '../ui';
import { getStockBadge } from './material-item';

export function MaterialSummary({ material }: { material: Material }) {
  const tables = useTables();
  const { formatInUnit, formatCurrency, formatUnitCost, formatBulkCost } = useFormatter();
  const { id, displayUnit, onHand } = material;
  const unitCost = getKnownUnitCost(tables, material);
  const recipes = listRecipesUsingMaterial(tables, id);
  return (
    <>
      <FigureCard
        label="On hand"
        value={formatInUnit(onHand, displayUnit)}
        color={calculateShortage(material) > 0 ? 'danger' : 'primary'}
        caption={`Reorder at ${formatInUnit(material.reorderLevel, displayUnit)}`}
        badge={getStockBadge(material)}
      />
      {calculateShortage(material) > 0 && (
        <Banner
          accent="danger"
          message="More was used than you entered. Add the missing purchase, or set a counted amount with Adjust."
        />
      )}
      <ItemGroup>
        {unitCost === undefined ? (
          <ValueRow title="Average cost" value="No purchase yet" valueColor="warning" />
        ) : (
          <ValueRow
            title="Average cost"
            value={formatUnitCost(unitCost, displayUnit)}
            valueCaption={formatBulkCost(unitCost, displayUnit)}
          />
        )}
        <ValueRow title="Stock value" value={formatCurrency(calculateMaterialValue(material))} />
        <ValueRow
          title="Reserved for plans"
          value={formatInUnit(calculateReservedStock(tables).get(id) ?? 0, displayUnit)}
        />
        {material.supplierNote !== undefined && (
          <ValueRow title="Supplier note" note={material.supplierNote} />
        )}
      </ItemGroup>
      {recipes.length > 0 && (
        <Section title="Used in">
          <ExpandableGroup
            items={recipes}
            renderItem={(recipe) => (
              <ListItem
                key={recipe.id}
                title={recipe.name}
                onPress={() => router.push(`/recipes/${recipe.id}`)}
              />
            )}
          />
        </Section>
      )}
      <LinkedReminders recordId={id} />
    </>
  );
}
