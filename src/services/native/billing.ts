import type { BillingFailure, BillingService } from '../billing';

async function reportUnavailable(): Promise<BillingFailure> {
  return { error: 'unavailable' };
}

/** Release builds are not connected to App Store or Google Play billing. */
export function createUnavailableBillingService(): BillingService {
  return {
    getPlans: reportUnavailable,
    purchase: reportUnavailable,
    restore: reportUnavailable,
    getEntitlement: reportUnavailable,
  };
}
