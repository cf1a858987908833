import { z } from 'zod';

const PLANS = ['monthly', 'yearly'] as const;

export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  /** The next renewal. */
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  lastVerifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** What the store reports about the user's subscription. */
export type Subscription = Omit<Entitlement, 'lastVerifiedAt'>;

export interface PlanOffer {
  plan: Plan;
  priceMinor: number;
  currency: string;
}

export type PremiumStatus = 'free' | 'premium' | 'unverified';

export const GRACE_PERIOD_DAY_COUNT = 7;

const GRACE_PERIOD_MS = GRACE_PERIOD_DAY_COUNT * 24 * 60 * 60 * 1000;
const MONTHS_PER_YEAR = 12;

/** `expiresAt` is not checked: a subscription can renew while the store is unreachable. */
export function getPremiumStatus(
  entitlement: Entitlement | null,
  now: Date,
): PremiumStatus {
  if (!entitlement?.isPremium) {
    return 'free';
  }
  // The absolute value keeps a clock that was set far back from extending the grace period.
  const ageMs = Math.abs(
    now.getTime() - Date.parse(entitlement.lastVerifiedAt),
  );
  return ageMs <= GRACE_PERIOD_MS ? 'premium' : 'unverified';
}

export function isAiAllowed(
  status: PremiumStatus,
  aiConsentAt: string | null,
): boolean {
  return status === 'premium' && aiConsentAt !== null;
}

export function getMonthlyPriceMinor({ plan, priceMinor }: PlanOffer): number {
  return plan === 'yearly'
    ? Math.round(priceMinor / MONTHS_PER_YEAR)
    : priceMinor;
}

/** What the yearly plan saves against twelve monthly payments, rounded down; `null` when it saves under 1%. */
export function getYearlyDiscountPercent(offers: PlanOffer[]): number | null {
  const monthly = offers.find(offer => offer.plan === 'monthly');
  const yearly = offers.find(offer => offer.plan === 'yearly');
  if (!monthly || !yearly) {
    return null;
  }
  const fullPriceMinor = monthly.priceMinor * MONTHS_PER_YEAR;
  const percent = Math.floor(
    ((fullPriceMinor - yearly.priceMinor) * 100) / fullPriceMinor,
  );
  return percent > 0 ? percent : null;
}
