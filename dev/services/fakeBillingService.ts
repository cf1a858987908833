import { addMonths } from 'date-fns/addMonths';
import type { PlanOffer, Subscription } from '../../src/domain/entitlement';
import type {
  BillingErrorCode,
  BillingFailure,
  BillingService,
} from '../../src/services/billing';
import type { Clock } from '../../src/services/device';
import type { KeyValueStorage } from '../../src/services/storage';

/** `unavailable` fails every call; the other errors apply to purchases only. */
export type BillingOutcome = 'success' | BillingErrorCode;

export interface FakeBillingService extends BillingService {
  setOutcome(outcome: BillingOutcome): void;
}

const SUBSCRIPTION_KEY = 'sandboxSubscription';
const NO_SUBSCRIPTION: Subscription = {
  isPremium: false,
  plan: null,
  expiresAt: null,
};
const PLAN_OFFERS: PlanOffer[] = [
  { plan: 'monthly', priceMinor: 499, currency: 'EUR' },
  { plan: 'yearly', priceMinor: 3999, currency: 'EUR' },
];

/** A sandbox store. Purchases are kept in `storage`, so they survive a relaunch as real ones do. */
export function createFakeBillingService(
  clock: Clock,
  storage: KeyValueStorage,
): FakeBillingService {
  let currentOutcome: BillingOutcome = 'success';

  async function getSubscription(): Promise<Subscription | BillingFailure> {
    if (currentOutcome === 'unavailable') {
      return { error: 'unavailable' };
    }
    const storedSubscription = await storage.getItem(SUBSCRIPTION_KEY);
    const subscription: Subscription = storedSubscription
      ? JSON.parse(storedSubscription)
      : NO_SUBSCRIPTION;
    const isActive =
      subscription.expiresAt !== null &&
      new Date(subscription.expiresAt) > clock.getNow();
    return isActive ? subscription : NO_SUBSCRIPTION;
  }

  return {
    getPlans: async () =>
      currentOutcome === 'unavailable' ? { error: 'unavailable' } : PLAN_OFFERS,
    async purchase(plan) {
      if (currentOutcome !== 'success') {
        return { error: currentOutcome };
      }
      const expiresAt = addMonths(
        clock.getNow(),
        plan === 'yearly' ? 12 : 1,
      ).toISOString();
      const subscription = { isPremium: true, plan, expiresAt };
      await storage.setItem(SUBSCRIPTION_KEY, JSON.stringify(subscription));
      return subscription;
    },
    restore: getSubscription,
    getEntitlement: getSubscription,
    setOutcome(outcome) {
      currentOutcome = outcome;
    },
  };
}
