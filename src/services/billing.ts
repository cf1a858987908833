import type { Plan, PlanOffer, Subscription } from '../domain/entitlement';

export type BillingErrorCode = 'cancelled' | 'unavailable' | 'pending';

export interface BillingFailure {
  error: BillingErrorCode;
}

export interface BillingService {
  getPlans(): Promise<PlanOffer[] | BillingFailure>;
  purchase(plan: Plan): Promise<Subscription | BillingFailure>;
  restore(): Promise<Subscription | BillingFailure>;
  getEntitlement(): Promise<Subscription | BillingFailure>;
}
