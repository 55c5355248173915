// Sends the events of the operating system to the whole app.
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import { approvePurchase, deferPurchase } from '../dev/testing/fakeNativeBilling';
import { listScheduledRequests, tapNotification } from '../dev/testing/fakeNativeNotifications';
import { performAction, renderApp } from '../dev/testing/renderApp';

const findReminderRequest = (reminderId) =>
  listScheduledRequests().find(({ content }) => content.data.reminderId === reminderId);

test('a notification opens its record from a cold start, and again while the app runs', async () => {
  await renderApp('/');
  screen.unmount();
  tapNotification(findReminderRequest('cure-reminder'));
  await renderApp('/');
  expect(screen).toHavePathname('/batches/curing-batch');
  await performAction(() => router.back());
  expect(screen).toHavePathname('/');
  await performAction(() => tapNotification(findReminderRequest('cure-reminder')));
  expect(screen).toHavePathname('/batches/curing-batch');
  screen.unmount();
  await renderApp('/');
  expect(screen).toHavePathname('/');
});

test('a pending purchase grants Pro when the store approves it', async () => {
  deferPurchase();
  const { subscription, records } = await renderApp('/more');
  const getFlags = () => [
    subscription.state.getState().isPending,
    records.getTables().entitlement.isPro,
  ];
  await performAction(subscription.purchasePro);
  expect(getFlags()).toEqual([true, false]);
  await performAction(approvePurchase);
  expect(getFlags()).toEqual([false, true]);
});

if (Platform.OS === 'android')
  describe('the Back button', () => {
    /** An open modal is a window of its own, which receives the key instead of the activity. */
    const pressBack = () =>
      performAction(() => {
        const modal = screen.UNSAFE_queryByType(Modal);
        if (modal) modal.props.onRequestClose();
        else DeviceEventEmitter.emit('hardwareBackPress');
      });

    beforeEach(async () => {
      await renderApp('/more');
      await performAction(() => router.push('/expenses/new'));
    });

    test('closes an unchanged editor', async () => {
      await pressBack();
      expect(screen).toHavePathname('/more');
    });

    test('asks before it closes a changed editor', async () => {
      await performAction(() => fireEvent.changeText(screen.getByLabelText('Amount'), '12'));
      await pressBack();
      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
      await pressBack();
      expect(screen.queryByText('Discard your changes?')).toBeNull();
      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
      await pressBack();
      await performAction(() => fireEvent.press(screen.getByText('Discard')));
      expect(screen).toHavePathname('/more');
    });
  });
