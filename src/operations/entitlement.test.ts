import { createTestContext } from '../../dev/testing/createTestContext';
import {
  loadCachedEntitlement,
  purchasePlan,
  restorePurchase,
  verifyEntitlement,
} from './entitlement';

let context;
let services;

beforeEach(async () => {
  context = await createTestContext();
  services = context.services;
  services.clock.setNow('2026-12-25T12:00:00Z');
});

afterEach(() => jest.restoreAllMocks());

test('a purchase is cached in secure storage', async () => {
  await purchasePlan(context, 'monthly');

  expect(
    JSON.parse(await services.secureStorage.getItem('entitlement')),
  ).toEqual({
    isPremium: true,
    plan: 'monthly',
    expiresAt: '2027-01-25T12:00:00.000Z',
    lastVerifiedAt: '2026-12-25T12:00:00.000Z',
  });
});

test('the renewal date is in the time zone of the device', async () => {
  services.clock.setNow('2026-12-25T20:00:00Z');
  services.clock.setTimeZone('Asia/Tokyo');

  expect(await purchasePlan(context, 'yearly')).toMatchObject({
    renewalDate: '2027-12-26',
  });
});

test.each(['cancelled', 'pending', 'unavailable'])(
  'a purchase that is %s unlocks nothing',
  async error => {
    services.billing.setOutcome(error);

    expect(await purchasePlan(context, 'yearly')).toEqual({ error });
    expect(await loadCachedEntitlement(context)).toMatchObject({
      status: 'free',
    });
  },
);

test('restoring finds a purchase that is not cached', async () => {
  await services.billing.purchase('yearly');

  expect(await restorePurchase(context)).toEqual({
    status: 'premium',
    plan: 'yearly',
    renewalDate: '2027-12-25',
  });
});

test('a failed verification does not extend the grace period', async () => {
  await purchasePlan(context, 'yearly');
  services.billing.setOutcome('unavailable');

  services.clock.setNow('2026-12-31T12:00:00Z');
  expect(await verifyEntitlement(context)).toMatchObject({ status: 'premium' });
  services.clock.setNow('2027-01-02T12:00:00Z');
  expect(await verifyEntitlement(context)).toMatchObject({
    status: 'unverified',
  });
});

test('verification ends a lapsed subscription', async () => {
  await purchasePlan(context, 'monthly');
  services.clock.setNow('2027-01-26T12:00:00Z');

  expect(await verifyEntitlement(context)).toMatchObject({ status: 'free' });
});

test('a verification that starts during a purchase reports that purchase', async () => {
  const { purchase } = services.billing;
  jest.spyOn(services.billing, 'purchase').mockImplementation(async plan => {
    await new Promise(setImmediate);
    return purchase(plan);
  });

  const [, verification] = await Promise.all([
    purchasePlan(context, 'yearly'),
    verifyEntitlement(context),
  ]);

  expect(verification.status).toBe('premium');
});

test('a purchase succeeds when secure storage cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(services.secureStorage, 'setItem')
    .mockRejectedValue(new Error('locked'));

  expect(await purchasePlan(context, 'yearly')).toMatchObject({
    status: 'premium',
  });
});

test('a corrupt cache counts as no subscription', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await services.secureStorage.setItem('entitlement', '{"isPremium":true');

  expect(await loadCachedEntitlement(context)).toMatchObject({
    status: 'free',
  });
});
