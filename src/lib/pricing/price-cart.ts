import { groupBy, sortBy } from '@/lib/collections';
import type { Bundle } from '@/types/catalog';
import type { SaleLine } from '@/types/sale';

import { countUnits, spreadTotal } from './spread-total';

/** `unitMinor` is the list price. A custom amount has no `productId`. */
export type CartItem = {
  productId?: string;
  name: string;
  category?: string;
  qty: number;
  unitMinor: number;
};

export type BundleOffer = Pick<Bundle, 'category' | 'qty' | 'priceMinor'>;

type BundlePricing = { lines: SaleLine[]; appliedBundles: BundleOffer[] };

/** `bundles` lists each distinct bundle once, however often it is used. */
type Combination = { unitCount: number; priceMinor: number; bundles: BundleOffer[] };

const NO_BUNDLES: Combination = { unitCount: 0, priceMinor: 0, bundles: [] };

/** Unbounded knapsack: maps each unit count to the cheapest combination of exactly that size. */
function findCheapestCombinations(
  bundles: readonly BundleOffer[],
  maxUnitCount: number
): Map<number, Combination> {
  const combinations = new Map([[0, NO_BUNDLES]]);
  for (let unitCount = 1; unitCount <= maxUnitCount; unitCount += 1) {
    for (const bundle of bundles) {
      const base = combinations.get(unitCount - bundle.qty);
      if (!base) continue;
      const priceMinor = base.priceMinor + bundle.priceMinor;
      if (priceMinor >= (combinations.get(unitCount)?.priceMinor ?? Infinity)) continue;
      combinations.set(unitCount, {
        unitCount,
        priceMinor,
        bundles: [...new Set([...base.bundles, bundle])],
      });
    }
  }
  return combinations;
}

/** A combination of any size saves most on the most expensive units, which `sortedLines` lists first. */
function findBestCombination(
  sortedLines: readonly SaleLine[],
  bundles: readonly BundleOffer[]
): Combination {
  const combinations = findCheapestCombinations(bundles, countUnits(sortedLines));
  const unitPrices = sortedLines.flatMap(({ qty, listUnitMinor }) =>
    Array<number>(qty).fill(listUnitMinor)
  );

  let best = { combination: NO_BUNDLES, savingMinor: 0 };
  let listTotalMinor = 0;
  for (const [index, unitPriceMinor] of unitPrices.entries()) {
    listTotalMinor += unitPriceMinor;
    const combination = combinations.get(index + 1);
    if (!combination) continue;
    const savingMinor = listTotalMinor - combination.priceMinor;
    if (savingMinor > best.savingMinor) best = { combination, savingMinor };
  }
  return best.combination;
}

export function toListPriceLine({ productId, name, qty, unitMinor }: CartItem): SaleLine {
  return { productId, name, qty, unitMinor, listUnitMinor: unitMinor };
}

function priceCategory(items: readonly CartItem[], bundles: readonly BundleOffer[]): BundlePricing {
  const sortedLines = sortBy(items.map(toListPriceLine), ({ listUnitMinor }) => -listUnitMinor);
  const combination = findBestCombination(sortedLines, bundles);

  const bundledLines: SaleLine[] = [];
  const unbundledLines: SaleLine[] = [];
  let unassignedCount = combination.unitCount;
  for (const line of sortedLines) {
    const bundledCount = Math.min(line.qty, unassignedCount);
    unassignedCount -= bundledCount;
    if (bundledCount > 0) bundledLines.push({ ...line, qty: bundledCount });
    if (bundledCount < line.qty) unbundledLines.push({ ...line, qty: line.qty - bundledCount });
  }

  return {
    lines: [...spreadTotal(bundledLines, combination.priceMinor), ...unbundledLines],
    appliedBundles: combination.bundles,
  };
}

/** Applies the combination of `bundles` that is cheapest for the customer. */
export function applyBundles(
  items: readonly CartItem[],
  bundles: readonly BundleOffer[]
): BundlePricing {
  const pricings = [...groupBy(items, ({ category }) => category)].map(
    ([category, categoryItems]) =>
      priceCategory(
        categoryItems,
        bundles.filter((bundle) => bundle.category === category)
      )
  );
  const itemIndexes = new Map(items.map(({ productId }, index) => [productId, index]));
  return {
    lines: sortBy(
      pricings.flatMap(({ lines }) => lines),
      ({ productId }) => itemIndexes.get(productId) ?? 0
    ),
    appliedBundles: pricings.flatMap(({ appliedBundles }) => appliedBundles),
  };
}

/** Returns lines in the order of `items` whose Σ qty × unitMinor is the lowest possible total. */
export function priceCart(items: readonly CartItem[], bundles: readonly BundleOffer[]): SaleLine[] {
  return applyBundles(items, bundles).lines;
}
