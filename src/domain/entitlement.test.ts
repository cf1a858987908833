import { getPremiumStatus, getYearlyDiscountPercent } from './entitlement';

const entitlement = {
  isPremium: true,
  plan: 'monthly',
  expiresAt: '2026-12-12T12:00:00Z',
  lastVerifiedAt: '2026-12-10T12:00:00Z',
};

test.each([
  ['past the renewal date', '2026-12-13T12:00:00Z', 'premium'],
  ['after exactly 7 days', '2026-12-17T12:00:00Z', 'premium'],
  ['a second later', '2026-12-17T12:00:01Z', 'unverified'],
  ['with the clock set back a minute', '2026-12-10T11:59:00Z', 'premium'],
  ['with the clock set back a year', '2025-12-10T12:00:00Z', 'unverified'],
])('a cached entitlement %s (%s) is %s', (_, now, expectedStatus) => {
  expect(getPremiumStatus(entitlement, new Date(now))).toBe(expectedStatus);
});

test('a free user is never unverified', () => {
  expect(
    getPremiumStatus(
      { ...entitlement, isPremium: false },
      new Date('2027-06-01'),
    ),
  ).toBe('free');
});

test.each([
  [499, 3999, 33],
  [1000, 8050, 32],
  [500, 6000, null],
])(
  '%i a month against %i a year is a discount of %s percent',
  (monthlyMinor, yearlyMinor, expectedPercent) => {
    expect(
      getYearlyDiscountPercent([
        { plan: 'monthly', priceMinor: monthlyMinor, currency: 'EUR' },
        { plan: 'yearly', priceMinor: yearlyMinor, currency: 'EUR' },
      ]),
    ).toBe(expectedPercent);
  },
);
