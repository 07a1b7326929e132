import fc from 'fast-check';

import { formatMoney, formatMoneyChange } from './money';
import { parseMoney } from './parse';

test.each([
  [0, '₹0'],
  [99_900, '₹999'],
  [2_770_000, '₹27,700'],
  [12_345_600, '₹1,23,456'],
  [10_000_000_000, '₹10,00,00,000'],
  [105, '₹1.05'],
  [-50_000, '−₹500'],
])('formats %d paise as %s', (paise, expected) => {
  expect(formatMoney(paise)).toBe(expected);
});

test.each([
  [50_000, '+₹500'],
  [-50_000, '−₹500'],
  [0, '₹0'],
])('formats a change of %d paise as %s', (paise, expected) => {
  expect(formatMoneyChange(paise)).toBe(expected);
});

test('parses every formatted amount back to the same paise', () => {
  const property = fc.property(fc.integer({ min: 0, max: 10_000_000_000 }), (paise) => {
    expect(parseMoney(formatMoney(paise))).toBe(paise);
  });
  fc.assert(property, { seed: 1 });
});
