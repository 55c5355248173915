import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { RecyclingList } from './recycling-list';

const createList = (data) => (
  <RecyclingList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

function getCell(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element;
}

function setMeasuredHeight(height) {
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, 0, 400, height),
  );
  return { nativeEvent: { layout: { width: 400, height } } };
}

beforeEach(async () => {
  jest.useFakeTimers();
  setMeasuredHeight(50);
  render(createList(['first', 'second']));
  await act(() => jest.runAllTimersAsync());
});

test('a layout event for a removed row is ignored', () => {
  const { onLayout } = getCell('second').props;
  screen.rerender(createList(['first']));
  expect(() => onLayout(setMeasuredHeight(80))).not.toThrow();
});

test('a layout event for an existing row moves the rows below it', () => {
  act(() => getCell('first').props.onLayout(setMeasuredHeight(80)));
  expect(getCell('second')).toHaveStyle({ top: 80 });
});
