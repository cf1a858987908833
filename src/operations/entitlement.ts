import { createTaskQueue } from '../database/taskQueue';
import { getToday, type CalendarDate } from '../domain/calendarDate';
import {
  entitlementSchema,
  getPremiumStatus,
  type Entitlement,
  type Plan,
  type PlanOffer,
  type PremiumStatus,
  type Subscription,
} from '../domain/entitlement';
import type { BillingFailure, BillingService } from '../services/billing';
import { getCurrentTimestamp, type OperationContext } from './context';
import { logFailure } from './logFailure';

export interface PremiumState {
  status: PremiumStatus;
  plan: Plan | null;
  renewalDate: CalendarDate | null;
}

export type BillingResult = PremiumState | BillingFailure;

const ENTITLEMENT_KEY = 'entitlement';

// The store's payment sheet resumes the app, and the verification that this starts must not overwrite the purchase.
const enqueueBillingTask = createTaskQueue();

function toPremiumState(
  { services: { clock } }: OperationContext,
  entitlement: Entitlement | null,
): PremiumState {
  return {
    status: getPremiumStatus(entitlement, clock.getNow()),
    plan: entitlement?.plan ?? null,
    renewalDate: entitlement?.expiresAt
      ? getToday(new Date(entitlement.expiresAt), clock.getTimeZone())
      : null,
  };
}

/** An unreadable cache counts as empty; the next verification replaces it. */
export async function loadCachedEntitlement(
  context: OperationContext,
): Promise<PremiumState> {
  try {
    const text = await context.services.secureStorage.getItem(ENTITLEMENT_KEY);
    return toPremiumState(
      context,
      text === null ? null : entitlementSchema.parse(JSON.parse(text)),
    );
  } catch (error) {
    logFailure('loadCachedEntitlement', error);
    return toPremiumState(context, null);
  }
}

function updateEntitlement(
  context: OperationContext,
  requestSubscription: (
    billing: BillingService,
  ) => Promise<Subscription | BillingFailure>,
): Promise<BillingResult> {
  const { billing, secureStorage } = context.services;
  return enqueueBillingTask(async () => {
    const result = await requestSubscription(billing);
    if ('error' in result) {
      return result;
    }
    const entitlement = {
      ...result,
      lastVerifiedAt: getCurrentTimestamp(context),
    };
    // A completed purchase stands even when it cannot be cached.
    await secureStorage
      .setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))
      .catch(error => logFailure('updateEntitlement', error));
    return toPremiumState(context, entitlement);
  });
}

/** Asks the store, and uses the cached entitlement when the store is unavailable. */
export async function verifyEntitlement(
  context: OperationContext,
): Promise<PremiumState> {
  const result = await updateEntitlement(context, billing =>
    billing.getEntitlement(),
  );
  return 'error' in result ? loadCachedEntitlement(context) : result;
}

export function purchasePlan(
  context: OperationContext,
  plan: Plan,
): Promise<BillingResult> {
  return updateEntitlement(context, billing => billing.purchase(plan));
}

export function restorePurchase(
  context: OperationContext,
): Promise<BillingResult> {
  return updateEntitlement(context, billing => billing.restore());
}

/** Highest price first. Empty when the store is unavailable. */
export async function listPlanOffers({
  services,
}: OperationContext): Promise<PlanOffer[]> {
  const result = await services.billing.getPlans();
  return 'error' in result
    ? []
    : [...result].sort((first, second) => second.priceMinor - first.priceMinor);
}
