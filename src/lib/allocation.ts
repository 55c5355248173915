import type { MinorUnits } from './decimal';

type Weights = readonly number[] | readonly bigint[];

/** Returns each whole share and its remainder. BigInt is slow, so it is used only where a product could be inexact. */
function divideExactly(
  total: MinorUnits,
  weights: Weights,
): { shares: MinorUnits[]; remainders: (number | bigint)[] } {
  let weightTotal = 0;
  for (let index = 0; index < weights.length; index += 1) weightTotal += Number(weights[index]);
  if (weightTotal === 0)
    return divideExactly(
      total,
      weights.map(() => 1),
    );
  const shares: MinorUnits[] = [];
  const remainders: (number | bigint)[] = [];
  const bigTotal =
    total * weightTotal > Number.MAX_SAFE_INTEGER &&
    weights.map(BigInt).reduce((sum, weight) => sum + weight);
  for (let index = 0; index < weights.length; index += 1) {
    const weight = weights[index] ?? 0;
    if (bigTotal) {
      const product = BigInt(total) * BigInt(weight);
      shares[index] = Number(product / bigTotal);
      remainders[index] = product % bigTotal;
    } else {
      const product = total * Number(weight);
      const remainder = product % weightTotal;
      shares[index] = (product - remainder) / weightTotal;
      remainders[index] = remainder;
    }
  }
  return { shares, remainders };
}

/**
 * Splits a non-negative `total` in proportion to non-negative integer `weights` by largest
 * remainder. Ties go to the lower index, and all-zero weights split equally.
 */
export function allocateAmount(total: MinorUnits, weights: Weights): MinorUnits[] {
  if (weights.length <= 1 || total === 0) return weights.map(() => total);
  const { shares, remainders } = divideExactly(total, weights);
  let unallocated = total;
  for (let index = 0; index < shares.length; index += 1) unallocated -= shares[index] ?? 0;
  for (; unallocated > 0; unallocated -= 1) {
    let largestIndex = 0;
    for (let index = 1; index < remainders.length; index += 1)
      if ((remainders[index] ?? 0) > (remainders[largestIndex] ?? 0)) largestIndex = index;
    shares[largestIndex] = (shares[largestIndex] ?? 0) + 1;
    remainders[largestIndex] = -1;
  }
  return shares;
}
