import type { MinorUnits } from './decimal';

function divideExactly(total: MinorUnits, weights: readonly (number | bigint)[]) {
  const integerWeights = weights.map((weight) => BigInt(weight));
  const weightTotal = integerWeights.reduce((sum, weight) => sum + weight, BigInt(0));
  return integerWeights.map((weight, index) => {
    const product = BigInt(total) * weight;
    return { index, amount: Number(product / weightTotal), remainder: product % weightTotal };
  });
}

/**
 * Splits a non-negative `total` in proportion to non-negative integer `weights` by largest
 * remainder. Ties go to the lower index, and all-zero weights split equally.
 */
export function allocateAmount(
  total: MinorUnits,
  weights: readonly (number | bigint)[],
): MinorUnits[] {
  if (weights.length === 1 || total === 0) return weights.map(() => total);
  const shares = divideExactly(
    total,
    weights.some((weight) => weight > 0) ? weights : weights.map(() => 1),
  );
  const unallocated = shares.reduce((rest, share) => rest - share.amount, total);
  const ranked = [...shares].sort(
    (left, right) => Number(right.remainder - left.remainder) || left.index - right.index,
  );
  for (const share of ranked.slice(0, unallocated)) share.amount += 1;
  return shares.map((share) => share.amount);
}
