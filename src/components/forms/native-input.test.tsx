import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform, Text, TextInput } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { performAction, renderApp } from '../../../dev/testing/renderApp';

/** Taps the field `label` and types `keys`, with a layout pass after the first key. */
async function typeKeys(label, keys) {
  const getField = () => screen.getByLabelText(label);
  const { value, selectTextOnFocus } = getField().props;
  TextInput.prototype.setSelection.mockClear();
  fireEvent(getField(), 'focus');
  const [start, end] = TextInput.prototype.setSelection.mock.lastCall ?? [];
  let isAllSelected = selectTextOnFocus || (start === 0 && end === value.length);
  for (const [index, key] of [...keys].entries()) {
    const text = isAllSelected ? key : getField().props.value + key;
    await performAction(() => fireEvent.changeText(getField(), text));
    // ReactEditText.onLayout selects all once while the field has focus.
    isAllSelected = Platform.OS === 'android' && selectTextOnFocus && index === 0;
  }
}

describe('a field that selects on focus', () => {
  test.each([
    ['/movements/purchase', 'Shipping and tax (optional)', '18.95'],
    ['/movements/purchase', 'Total cost', '25'],
    ['/settings', 'Currency symbol', 'kr'],
  ])('at %s, %s holds exactly the typed %s', async (url, label, keys) => {
    await renderApp(url);
    await typeKeys(label, keys);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(keys);
  });

  test.each([
    ['/purchases/new?materialId=soy-wax', ['Quantity']],
    ['/purchases/new?materialId=soy-wax&quantity=500', ['Total cost']],
    ['/expenses/new', ['Amount']],
    ['/expenses/new?sourceId=expense', []],
  ])('at %s, takes the focus only when empty', async (url, expectedLabels) => {
    await renderApp(url);
    const fields = screen.UNSAFE_getAllByType(TextInput).filter(({ props }) => props.autoFocus);
    expect(fields.map(({ props }) => props['aria-label'])).toEqual(expectedLabels);
  });
});

test('typing a purchase adds no line of text above a field', async () => {
  await renderApp('/purchases/new?materialId=soy-wax');
  const countTextLines = () => screen.UNSAFE_getAllByType(Text).length;
  const expectedCount = countTextLines();
  for (const label of ['Quantity', 'Total cost', 'Shipping and tax (optional)']) {
    await typeKeys(label, '5');
    expect(countTextLines()).toBe(expectedCount);
  }
});

describe('an initially open picker', () => {
  const isSheetOpen = () =>
    screen.queryByLabelText('Close', { includeHiddenElements: true }) !== null;
  const endTransition = (eventName, stackIndex = -1) =>
    performAction(() =>
      screen.UNSAFE_getAllByType(ScreenStackItem).at(stackIndex).props[eventName](),
    );

  test.each(['/batches/new', '/purchases/new'])(
    'at %s waits for the transition on iOS only, and opens once',
    async (url) => {
      await renderApp('/more');
      await performAction(() => router.push(url));
      expect(isSheetOpen()).toBe(Platform.OS !== 'ios');
      await endTransition('onAppear');
      fireEvent.press(screen.getByLabelText('Close'));
      await endTransition('onAppear');
      expect(isSheetOpen()).toBe(false);
    },
  );

  test('opens at once for a line that is added later', async () => {
    await renderApp('/purchases/new?materialId=soy-wax');
    await endTransition('onAppear');
    await performAction(() => fireEvent.press(screen.getByText('Add another item')));
    expect(isSheetOpen()).toBe(true);
  });

  if (Platform.OS === 'ios')
    test('stays closed when another screen covers its editor first', async () => {
      await renderApp('/batches/new');
      await performAction(() => router.push('/privacy'));
      await endTransition('onDisappear', -2);
      expect(isSheetOpen()).toBe(false);
    });
});
