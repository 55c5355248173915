import { getCalendars, getLocales } from 'expo-localization';

function readDeviceLocale() {
  const [locale] = getLocales();
  const decimalSeparator = locale.decimalSeparator === ',' ? ',' : '.';
  const defaultGrouping = decimalSeparator === ',' ? '.' : ',';
  const grouping = locale.digitGroupingSeparator ?? defaultGrouping;
  return {
    decimalSeparator,
    // Only separators that parseDecimalInput reads are used for display.
    groupingSeparator: /^[\s'’]$/.test(grouping) ? grouping : defaultGrouping,
    isSymbolTrailing: decimalSeparator === ',',
    currencySymbol: locale.currencySymbol ?? undefined,
    weightDisplay: locale.measurementSystem === 'us' ? ('oz' as const) : ('g' as const),
    timeTemplate:
      (getCalendars()[0].uses24hourClock ?? decimalSeparator === ',') ? 'HH:mm' : 'h:mm A',
  };
}

export const deviceLocale = readDeviceLocale();
