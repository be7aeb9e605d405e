import fc from 'fast-check';

import { priceCart } from './price-cart';
import { countUnits, sumLines } from './spread-total';

const BUNDLES = [
  { category: 'Prints', qty: 2, priceMinor: 1700 },
  { category: 'Prints', qty: 3, priceMinor: 2500 },
];

function buildItem(qty, unitMinor = 1000, category = 'Prints') {
  return { productId: `${category}-${unitMinor}`, name: 'Item', category, qty, unitMinor };
}

function listQuantitiesAndPrices(lines) {
  return lines.map(({ qty, unitMinor }) => [qty, unitMinor]);
}

function listSubsets([first, ...rest], size) {
  if (size === 0) return [[]];
  if (first === undefined) return [];
  return [
    ...listSubsets(rest, size - 1).map((subset) => [first, ...subset]),
    ...listSubsets(rest, size),
  ];
}

/** Tries the first unit alone and in every bundle with every choice of other units. */
function findMinimumByBruteForce([unit, ...rest], bundles) {
  if (unit === undefined) return 0;
  const peers = rest.filter(({ category }) => category === unit.category);
  const bundledTotals = bundles
    .filter(({ category }) => category === unit.category)
    .flatMap(({ qty, priceMinor }) =>
      listSubsets(peers, qty - 1).map(
        (subset) =>
          priceMinor +
          findMinimumByBruteForce(
            rest.filter((other) => !subset.includes(other)),
            bundles
          )
      )
    );
  return Math.min(unit.unitMinor + findMinimumByBruteForce(rest, bundles), ...bundledTotals);
}

it.each([
  [1, 1000],
  [3, 2500],
  [4, 3400],
  [5, 4200],
])('prices %i items at %i', (qty, expected) => {
  expect(sumLines(priceCart([buildItem(qty)], BUNDLES))).toBe(expected);
});

it.each([
  [
    2500,
    [
      [1, 834],
      [2, 833],
    ],
  ],
  [
    1000,
    [
      [1, 334],
      [2, 333],
    ],
  ],
])('spreads a bundle price of %i over three equal units', (priceMinor, expected) => {
  expect(
    listQuantitiesAndPrices(priceCart([buildItem(3)], [{ category: 'Prints', qty: 3, priceMinor }]))
  ).toEqual(expected);
});

it('spreads a bundle price in proportion to list prices', () => {
  expect(
    listQuantitiesAndPrices(priceCart([buildItem(1, 1000), buildItem(1, 3000)], BUNDLES))
  ).toEqual([
    [1, 425],
    [1, 1275],
  ]);
});

it('ignores a bundle that costs more than the list prices', () => {
  expect(sumLines(priceCart([buildItem(3, 500)], BUNDLES))).toBe(1500);
});

describe('on any small cart', () => {
  const category = fc.constantFrom('Prints', 'Pins');
  const carts = fc
    .array(fc.record({ category, qty: fc.integer({ min: 1, max: 2 }), unitMinor: fc.nat(2000) }), {
      maxLength: 4,
    })
    .map((items) =>
      items.map((item, index) => ({ ...item, productId: String(index), name: 'Item' }))
    );
  const bundleSets = fc.array(
    fc.record({ category, qty: fc.integer({ min: 2, max: 4 }), priceMinor: fc.nat(4000) }),
    { maxLength: 3 }
  );

  it('equals the brute-force minimum', () => {
    fc.assert(
      fc.property(carts, bundleSets, (items, bundles) => {
        const units = items.flatMap((item) =>
          Array.from({ length: item.qty }, () => ({ ...item }))
        );

        expect(sumLines(priceCart(items, bundles))).toBe(findMinimumByBruteForce(units, bundles));
      })
    );
  });

  it('conserves the quantity of each product', () => {
    fc.assert(
      fc.property(carts, bundleSets, (items, bundles) => {
        const lines = priceCart(items, bundles);

        const quantities = items.map(({ productId }) =>
          countUnits(lines.filter((line) => line.productId === productId))
        );
        expect(quantities).toEqual(items.map(({ qty }) => qty));
      })
    );
  });

  it('yields non-negative integer prices', () => {
    fc.assert(
      fc.property(carts, bundleSets, (items, bundles) => {
        expect(
          priceCart(items, bundles).filter(
            ({ unitMinor }) => !Number.isInteger(unitMinor) || unitMinor < 0
          )
        ).toEqual([]);
      })
    );
  });
});
