import { router } from 'expo-router';

import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { sortByName } from '@/lib/text-search';
import { CHANNEL_LABELS } from '@/messages/labels';
import { joinCaption } from '@/messages/phrases';

import { createArchiveSections, ListItem, ListScreen } from '../ui';

const ADD_ACTION = { label: 'New market or shop', onPress: () => router.push('/outlets/new') };

export function OutletList() {
  const { formatNumber } = useFormatter();
  const formatRate = (percent: number | undefined, label: string) =>
    percent !== undefined && `${formatNumber(percent)}% ${label}`;
  return (
    <ListScreen
      title="Markets and shops"
      sections={createArchiveSections(sortByName(useTables().outlets))}
      getItemKey={(outlet) => outlet.id}
      renderItem={(outlet) => (
        <ListItem
          icon="storefront"
          title={outlet.name}
          caption={joinCaption(
            CHANNEL_LABELS[outlet.channel],
            formatRate(outlet.pricePercent, 'of your price'),
            formatRate(outlet.commissionPercent, 'commission'),
            formatRate(outlet.cardFeePercent, 'card fee'),
            formatRate(outlet.taxPercent, 'tax'),
          )}
          onPress={() => router.push(`/outlets/${outlet.id}`)}
        />
      )}
      emptyView={{
        icon: 'storefront',
        title: 'No markets or shops yet',
        message:
          'Name the places where you sell. Their prices, fees and tax fill in each sale for you.',
        action: ADD_ACTION,
      }}
      addAction={ADD_ACTION}
    />
  );
}
