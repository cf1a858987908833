export type Plan = 'monthly' | 'yearly';

/** What the store reports about the user's subscription. */
export interface Subscription {
  isPremium: boolean;
  plan: Plan | null;
  /** ISO 8601 timestamp of the next renewal. */
  expiresAt: string | null;
}

export interface PlanOffer {
  plan: Plan;
  priceMinor: number;
  currency: string;
}
