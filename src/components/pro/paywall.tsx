import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { FREE_RECIPE_LIMIT, FREE_REMINDER_LIMIT } from '@/constants/limits';
import { useRuntime } from '@/context/runtime';
import { useAsyncTask } from '@/hooks/use-async-task';
import { useTables } from '@/hooks/use-tables';
import { formatCount } from '@/messages/phrases';
import { navigateBack } from '@/navigation/actions';
import type { SubscriptionOutcome } from '@/services/billing/subscription-controller';
import type { StoreProduct } from '@/services/types';

import {
  ActionBar,
  AppText,
  Banner,
  Button,
  Column,
  FigureCard,
  Icon,
  Row,
  ScrollScreen,
  type BannerProps,
} from '../ui';
import { STORE_DETAILS, SubscriptionLinks } from './subscription-terms';
import { useInterruptedAction } from './use-interrupted-action';

const BENEFITS = ['Unlimited recipes', 'Unlimited reminders', 'Profit for any dates you choose'];
const PERIOD_UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };
const OUTCOME_BANNERS: Partial<Record<SubscriptionOutcome, BannerProps>> = {
  unavailable: { accent: 'danger', message: 'Store unavailable, try again later' },
  pending: {
    accent: 'warning',
    message: 'Your purchase is waiting for approval. Pro turns on by itself when it goes through.',
  },
  not_subscribed: {
    accent: 'warning',
    message: 'This store account has no active Pro subscription.',
  },
};

function formatBillingPeriod(duration: string): string {
  const count = Number(duration.slice(1, -1));
  const unit = PERIOD_UNITS[duration.slice(-1)] ?? 'period';
  return count === 1 ? `every ${unit}` : `every ${formatCount(count, unit)}`;
}

export function Paywall({ reasonMessage }: { reasonMessage?: string }) {
  const { subscription } = useRuntime();
  const { isPro } = useTables().entitlement;
  const { isRunning, runTask } = useAsyncTask();
  const [product, setProduct] = useState<StoreProduct | 'loading' | undefined>('loading');
  const [outcome, setOutcome] = useState<SubscriptionOutcome>();

  const { isPending } = useStore(subscription.state);
  useInterruptedAction(isPro);

  useEffect(() => void subscription.fetchProduct().then(setProduct), [subscription]);

  const runStoreRequest = (request: () => Promise<SubscriptionOutcome | undefined>) =>
    runTask('Couldn’t save your Pro status. Free up some space, then tap Restore.', async () => {
      setOutcome(undefined);
      setOutcome(await request());
    });

  /** The payment sheet opens only after the price has been shown. */
  async function purchaseOrLoadPrice(): Promise<SubscriptionOutcome | undefined> {
    if (typeof product === 'object') return subscription.purchasePro();
    const fetched = await subscription.fetchProduct();
    setProduct(fetched);
    return fetched ? undefined : 'unavailable';
  }

  function getOffer() {
    if (isPro) return { value: 'You have Pro', caption: 'Thank you for supporting Pourbook.' };
    if (product === 'loading')
      return { value: 'Go Pro', caption: 'Asking the store for the price…' };
    if (!product)
      return {
        value: 'Go Pro',
        caption: 'The price couldn’t be loaded. Tap Purchase to try again.',
      };
    return {
      label: product.displayName,
      value: product.displayPrice,
      caption: `Billed ${formatBillingPeriod(product.billingPeriod)}`,
    };
  }

  const shownOutcome = outcome !== 'unavailable' && isPending ? 'pending' : outcome;
  const outcomeBanner =
    shownOutcome && (!isPro || shownOutcome === 'unavailable')
      ? OUTCOME_BANNERS[shownOutcome]
      : undefined;
  return (
    <ScrollScreen
      title="Pourbook Pro"
      footer={
        <ActionBar notice={outcomeBanner}>
          <Button
            label="Restore"
            variant="tinted"
            isDisabled={isRunning}
            onPress={() => runStoreRequest(subscription.restorePro)}
          />
          <Button
            label={isPro ? 'Done' : 'Purchase'}
            isFlexible
            isBusy={isRunning}
            onPress={isPro ? navigateBack : () => runStoreRequest(purchaseOrLoadPrice)}
          />
        </ActionBar>
      }
    >
      {reasonMessage !== undefined && !isPro && <Banner accent="primary" message={reasonMessage} />}
      <FigureCard
        label="Pro subscription"
        {...getOffer()}
        badge={
          isPro
            ? { label: 'Active', accent: 'success' }
            : { label: 'You’re on Free', accent: 'secondary' }
        }
      >
        <Column gap="sm">
          {BENEFITS.map((benefit) => (
            <Row key={benefit} gap="sm">
              <Icon name="checkmark-circle" color="success" />
              <AppText variant="strong" style={{ flex: 1 }}>
                {benefit}
              </AppText>
            </Row>
          ))}
        </Column>
        <AppText variant="caption">
          Pro is optional. The free plan holds {FREE_RECIPE_LIMIT} active recipes and{' '}
          {FREE_REMINDER_LIMIT} pending reminders, and your records are never locked. Pro is charged
          to your {STORE_DETAILS.name} account and renews automatically until you cancel it there,
          at least 24 hours before the next renewal.
        </AppText>
      </FigureCard>
      <SubscriptionLinks />
    </ScrollScreen>
  );
}
