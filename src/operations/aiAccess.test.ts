import { createTestContext } from '../../dev/testing/createTestContext';
import { grantAiAccess } from '../../dev/testing/grantAiAccess';
import { addExpense } from '../../dev/testing/ledgerBuilders';
import { getPeriod } from '../domain/period';
import { purchasePlan } from './entitlement';
import { saveSettings } from './settings';
import { parseEntryText, transcribeRecording } from './smartEntry';
import { generateSummary } from './summaries';

describe.each([
  ['/ai/parse', parseEntryText, { text: 'Coffee 3.50', source: 'text' }],
  ['/ai/transcribe', transcribeRecording, { file: new Blob() }],
  [
    '/ai/summary',
    generateSummary,
    {
      period: getPeriod('month', '2026-12-25'),
      language: 'en',
      numberFormat: '1,234.56',
    },
  ],
])('%s', (path, runOperation, input) => {
  let context;

  async function expectNoRequest() {
    await expect(runOperation(context, input)).rejects.toMatchObject({
      code: 'aiNotAllowed',
    });
    expect(context.services.api.requests).toEqual([]);
  }

  beforeEach(async () => {
    context = await createTestContext();
    await addExpense(context, { date: '2026-12-25' });
  });

  test('is not called with consent but no subscription', async () => {
    await saveSettings(context, { aiConsentAt: '2026-12-25T12:00:00Z' });

    await expectNoRequest();
  });

  test('is not called with a subscription but no consent', async () => {
    await purchasePlan(context, 'yearly');

    await expectNoRequest();
  });

  test('is not called after consent is revoked', async () => {
    await grantAiAccess(context);
    await saveSettings(context, { aiConsentAt: null });

    await expectNoRequest();
  });

  test('is not called after 8 days without verification', async () => {
    await grantAiAccess(context);
    context.services.billing.setOutcome('unavailable');
    context.services.clock.setNow('2027-01-02T12:00:00Z');

    await expectNoRequest();
  });

  test('is called with a subscription and consent', async () => {
    await grantAiAccess(context);
    context.services.api.setFailure('server');

    await expect(runOperation(context, input)).rejects.toMatchObject({
      code: 'server',
    });
    expect(context.services.api.requests).toMatchObject([{ path }]);
  });
});
