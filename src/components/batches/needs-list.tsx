import type { PourLine, PourPreview } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import type { Grams } from '@/lib/units';
import { joinCaption } from '@/messages/phrases';

import { CostOmissionsBanner } from '../recipes/cost-lines';
import { Banner, ItemGroup, ListItem, Section } from '../ui';

interface NeedItemProps {
  line: PourLine;
  isLarge?: boolean;
  onPress?(): void;
}

/** One need against stock: red when stock is short, amber when only other plans make it so. */
export function NeedItem({ line, isLarge, onPress }: NeedItemProps) {
  const { formatQuantity, formatInUnit, formatScaleWeight } = useFormatter();
  const { material, quantity, onHand, shortage, shortageWithPlans = 0, shortageToday = 0 } = line;
  const formatStock = (amount: number) => formatInUnit(amount, material.displayUnit);
  const weightG = material.unit === 'g' ? quantity : line.weightG;
  const planColor = shortageWithPlans > 0 ? 'warning' : undefined;
  const color = shortage > 0 || shortageToday > 0 ? 'danger' : planColor;
  return (
    <ListItem
      title={material.name}
      titleVariant={isLarge ? 'heading' : 'strong'}
      caption={joinCaption(
        `${formatStock(onHand)} on hand`,
        shortage > 0 && `${formatStock(shortage)} short`,
        shortageWithPlans > shortage &&
          `${formatStock(shortageWithPlans)} short with your other plans`,
        shortageToday > shortage && `${formatStock(shortageToday)} short by today`,
      )}
      captionColor={color}
      value={
        weightG === undefined ? formatQuantity(quantity, material.unit) : formatScaleWeight(weightG)
      }
      valueCaption={
        line.weightG === undefined ? undefined : formatQuantity(quantity, material.unit)
      }
      valueVariant={isLarge ? 'title' : 'strong'}
      valueColor={color}
      onPress={onPress}
    />
  );
}

export function ShortageBanner({ preview }: { preview: PourPreview | undefined }) {
  if (!preview?.lines.some(({ shortage, shortageToday }) => shortage || shortageToday)) return null;
  return (
    <Banner
      accent="danger"
      message="Not enough stock. You can still pour; your stock will go below zero until you add the purchase."
    />
  );
}

export function UnassignedFragranceItem({
  weightG,
  isLarge,
  onPress,
}: Omit<NeedItemProps, 'line'> & { weightG: Grams }) {
  return (
    <ListItem
      title="Fragrance"
      titleVariant={isLarge ? 'heading' : 'strong'}
      caption="No oil chosen"
      value={useFormatter().formatScaleWeight(weightG)}
      valueVariant={isLarge ? 'title' : 'strong'}
      onPress={onPress}
    />
  );
}

export function NeedsList({
  title,
  preview,
  isLarge,
}: {
  title: string;
  preview: PourPreview;
  isLarge?: boolean;
}) {
  const { lines, unassignedFragranceG, omissions } = preview;
  const items = lines.map((line) => (
    <NeedItem key={line.material.id} line={line} isLarge={isLarge} />
  ));
  if (unassignedFragranceG !== undefined) {
    items.splice(
      lines.findLastIndex(({ material }) => material.category === 'wax') + 1,
      0,
      <UnassignedFragranceItem key="fragrance" weightG={unassignedFragranceG} isLarge={isLarge} />,
    );
  }
  return (
    <Section title={title}>
      <ShortageBanner preview={preview} />
      <ItemGroup>{items}</ItemGroup>
      <CostOmissionsBanner omissions={omissions} />
    </Section>
  );
}
