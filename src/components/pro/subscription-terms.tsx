import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { useAsyncTask } from '@/hooks/use-async-task';

import { ItemGroup, ValueRow } from '../ui';

export const STORE_DETAILS =
  Platform.OS === 'android'
    ? {
        name: 'Google Play',
        termsUrl: 'https://play.google.com/about/play-terms/',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      }
    : {
        name: 'App Store',
        termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
        subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
      };

export function SubscriptionLinks() {
  const { runTask } = useAsyncTask();
  const openLink = (url: string) => runTask('Couldn’t open the link.', () => openURL(url));
  return (
    <ItemGroup>
      <ValueRow
        title="Manage or cancel subscription"
        onPress={() => openLink(STORE_DETAILS.subscriptionsUrl)}
      />
      <ValueRow title="Privacy policy" onPress={() => router.push('/privacy')} />
      <ValueRow title="Terms of use" onPress={() => openLink(STORE_DETAILS.termsUrl)} />
    </ItemGroup>
  );
}
