import { listCurrenciesInUse } from '../../src/operations/displayCurrency';
import { resolvePendingRates } from '../../src/operations/rates';
import { createTestContext } from '../testing/createTestContext';
import { seedDemoLedger } from './demoLedger';

test.each(['2026-12-25', '2027-01-01', '2028-02-29'])(
  'the demo ledger of %s is complete without a server',
  async today => {
    const context = await createTestContext();
    context.services.clock.setNow(`${today}T12:00:00Z`);

    await seedDemoLedger(context);
    await resolvePendingRates(context);

    expect(await listCurrenciesInUse(context)).toEqual(['EUR', 'USD', 'GBP']);
    expect(context.services.api.requests).toEqual([]);
  },
);
