import { router } from 'expo-router';

import { calculateMarginPercent, type SalesProfit } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import { formatMargin, joinCaption } from '@/messages/phrases';

import { ExpandableGroup, ListItem, Section } from '../ui';

interface ProfitBreakdownProps<Group> {
  title: string;
  note: string;
  groups: readonly Group[];
  getLabel(group: Group): string;
  /** Returns the parameters that filter the sales list to the group. */
  getFilter(group: Group): Record<string, string>;
}

export const TOP_GROUP_COUNT = 5;

/** Each bar is the group's share of the groups that made a profit. */
export function ProfitBreakdown<
  Group extends SalesProfit & { key: string; unitCount: number; expenses?: MinorUnits },
>({ title, note, groups, getLabel, getFilter }: ProfitBreakdownProps<Group>) {
  const { formatCurrency } = useFormatter();
  const getProfit = ({ profit, expenses = 0 }: Group) => profit - expenses;
  const total = sumBy(groups, (group) => Math.max(getProfit(group), 0));
  if (groups.length === 0) return null;
  return (
    <Section title={title} value={note}>
      <ExpandableGroup
        items={groups}
        initialCount={TOP_GROUP_COUNT}
        renderItem={(group) => {
          const { key, unitCount, revenue, expenses = 0 } = group;
          const profit = getProfit(group);
          return (
            <ListItem
              key={key}
              title={getLabel(group)}
              caption={joinCaption(
                unitCount > 0
                  ? `${unitCount} sold for ${formatCurrency(revenue)}`
                  : `${formatCurrency(revenue)} revenue`,
                expenses > 0 && `${formatCurrency(expenses)} expenses`,
              )}
              value={formatCurrency(profit)}
              valueColor={profit < 0 ? 'danger' : 'text'}
              valueCaption={formatMargin(calculateMarginPercent({ profit, revenue }))}
              ratio={profit > 0 ? profit / total : 0}
              onPress={() => router.push({ pathname: '/sales', params: getFilter(group) })}
            />
          );
        }}
      />
    </Section>
  );
}
