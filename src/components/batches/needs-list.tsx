import type { PourPreview } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import type { InputUnit } from '@/lib/units';
import { joinCaption } from '@/messages/phrases';

import { CostOmissionsBanner } from '../recipes/cost-lines';
import { Banner, ItemGroup, ListItem, Section } from '../ui';

/** Lists each need against stock: red when stock is short, amber when only other plans make it so. */
export function NeedsList({
  title,
  preview,
  isLarge,
}: {
  title: string;
  preview: PourPreview;
  isLarge?: boolean;
}) {
  const { formatQuantity, formatInUnit } = useFormatter();

  function describeShortage(shortage: number, shortageWithPlans: number, unit: InputUnit) {
    if (shortageWithPlans === 0) return undefined;
    const text = joinCaption(
      shortage > 0 && `${formatInUnit(shortage, unit)} short`,
      shortageWithPlans > shortage &&
        `${formatInUnit(shortageWithPlans, unit)} short with your other plans`,
    );
    return { color: shortage > 0 ? 'danger' : 'warning', text } as const;
  }

  return (
    <Section title={title}>
      {preview.lines.some(({ shortage }) => shortage > 0) && (
        <Banner
          accent="danger"
          message="Not enough stock. You can still pour; your stock will go below zero until you add the purchase."
        />
      )}
      <ItemGroup>
        {preview.lines.map(
          ({
            material: { id, name, unit, displayUnit, onHand },
            quantity,
            weightG,
            shortage,
            shortageWithPlans,
          }) => {
            const warning = describeShortage(shortage, shortageWithPlans, displayUnit);
            return (
              <ListItem
                key={id}
                title={name}
                titleVariant={isLarge ? 'heading' : 'strong'}
                caption={joinCaption(`${formatInUnit(onHand, displayUnit)} on hand`, warning?.text)}
                captionColor={warning?.color}
                value={
                  weightG === undefined
                    ? formatQuantity(quantity, unit)
                    : formatQuantity(weightG, 'g')
                }
                valueCaption={weightG === undefined ? undefined : formatQuantity(quantity, unit)}
                valueVariant={isLarge ? 'title' : 'strong'}
                valueColor={warning?.color}
              />
            );
          },
        )}
      </ItemGroup>
      <CostOmissionsBanner omissions={preview.omissions} />
    </Section>
  );
}
