import { countDaysBetween, getPresetPeriod, isInPeriod, toIsoDate } from './calendar';
import { getNextOccurrence, listOccurrences } from './recurrence';

test.each([0, 19, 23])('hour %d of 31 January is in January', (hour) => {
  const date = toIsoDate(new Date(2027, 0, 31, hour, 30));
  expect(date).toBe('2027-01-31');
  expect(isInPeriod(date, getPresetPeriod('this_month', '2027-01-01'))).toBe(true);
});

test('preset periods include both ends', () => {
  expect(getPresetPeriod('this_month', '2028-02-10')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
  expect(getPresetPeriod('last_30_days', '2027-04-10')).toEqual({
    startDate: '2027-03-12',
    endDate: '2027-04-10',
  });
  expect(getPresetPeriod('this_year', '2027-04-10')).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-12-31',
  });
});

test('counts calendar days across daylight-saving changes', () => {
  expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  expect(countDaysBetween('2027-11-30', '2027-09-01')).toBe(-90);
});

test('a monthly series from the 31st clamps each month separately', () => {
  expect(
    listOccurrences({ anchor: '2027-01-31', frequency: 'monthly' }, '2027-01-31', '2027-04-30'),
  ).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a series has no occurrence before its anchor or in a reversed range', () => {
  const series = { anchor: '2027-01-28T09:00', frequency: 'weekly' };
  expect(getNextOccurrence(series, '2027-01-07T12:00')).toBe('2027-01-28T09:00');
  expect(getNextOccurrence(series, '2037-01-08T09:00')).toBe('2037-01-15T09:00');
  expect(listOccurrences(series, '2027-06-01T00:00', '2027-02-01T00:00')).toEqual([]);
});
