import { createUnavailableBillingService } from './billing';

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  '%s answers unavailable',
  async method => {
    expect(await createUnavailableBillingService()[method]('monthly')).toEqual({
      error: 'unavailable',
    });
  },
);
