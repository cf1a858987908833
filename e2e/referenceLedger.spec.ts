import { expect, test } from '@playwright/test';
import {
  readReferenceRows,
  seedReferenceLedger,
} from '../dev/fixtures/referenceLedger';
import { createTestContext } from '../dev/testing/createTestContext';
import { version } from '../package.json';
import { toDecimalText } from '../src/domain/money';
import type { OperationContext } from '../src/operations/context';
import {
  changeDisplayCurrency,
  getDisplayCurrency,
  previewDisplayCurrency,
} from '../src/operations/displayCurrency';
import { getTrajectory } from '../src/operations/netWorth';
import { resolvePendingRates } from '../src/operations/rates';
import { createApiClient } from '../src/services/api/apiClient';
import { API_URL } from './support/addresses';

async function createReferenceContext() {
  const { services, database } = await createTestContext();
  services.clock.setNow('2025-12-31T12:00:00Z');
  const api = createApiClient({ baseUrl: API_URL, appVersion: version });
  const context = { services: { ...services, api }, database };
  await seedReferenceLedger(context);
  expect(await resolvePendingRates(context)).toMatchObject({ failure: null });
  return context;
}

async function switchCurrency(context: OperationContext, currency: string) {
  await previewDisplayCurrency(context, currency);
  await changeDisplayCurrency(context, { currency });
}

async function listTrajectoryRows(context: OperationContext) {
  const currency = await getDisplayCurrency(context);
  const { points } = await getTrajectory(context);
  return points.map(point => ({
    date: point.date,
    net_worth: toDecimalText(point.netWorthMinor, currency),
    point_type: point.pointType,
  }));
}

test('the reference ledger matches every expected day in EUR', async () => {
  const context = await createReferenceContext();

  expect(await listTrajectoryRows(context)).toEqual(
    readReferenceRows('expected-EUR.csv'),
  );
});

test('the reference ledger matches every expected day after switching to GBP', async () => {
  const context = await createReferenceContext();

  await switchCurrency(context, 'GBP');

  expect(await listTrajectoryRows(context)).toEqual(
    readReferenceRows('expected-GBP.csv'),
  );
});

test('the reference ledger matches every expected day after switching back to EUR', async () => {
  const context = await createReferenceContext();

  await switchCurrency(context, 'GBP');
  await switchCurrency(context, 'EUR');

  expect(await listTrajectoryRows(context)).toEqual(
    readReferenceRows('expected-EUR.csv'),
  );
});
