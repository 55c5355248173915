import { router } from 'expo-router';

import type { ProfitEstimate } from '@/domain';
import type { Period } from '@/lib/calendar';

/** The four terms of the profit formula, each with the list that makes it up. */
export function listProfitParts(estimate: ProfitEstimate, period: Period) {
  const openSales = () => router.push({ pathname: '/sales', params: { ...period } });
  return [
    { title: 'Revenue', amount: estimate.revenue, onPress: openSales },
    { title: 'Fees', amount: estimate.fees, onPress: openSales },
    { title: 'Cost of goods sold', amount: estimate.costOfGoodsSold, onPress: openSales },
    {
      title: 'Expenses',
      amount: estimate.expenses,
      onPress: () => router.push({ pathname: '/expenses', params: { ...period } }),
    },
  ];
}
