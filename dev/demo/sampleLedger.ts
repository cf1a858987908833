import { upsertRates } from '../../src/database/fxRateRepository';
import { listDates, type DateRange } from '../../src/domain/calendarDate';
import type { FxRate } from '../../src/domain/exchangeRate';
import type { SnapshotInput } from '../../src/domain/snapshot';
import type { TransactionInput } from '../../src/domain/transaction';
import type { OperationContext } from '../../src/operations/context';
import { changeDisplayCurrency } from '../../src/operations/displayCurrency';
import { writeSnapshot } from '../../src/operations/snapshots';
import { writeTransactions } from '../../src/operations/transactions';

export interface SampleLedger {
  rates: FxRate[];
  snapshots: SnapshotInput[];
  transactions: TransactionInput[];
}

const RATE_CURVES = [
  { base: 'USD', mean: 0.9, amplitude: 0.02, daysPerRadian: 70 },
  { base: 'GBP', mean: 1.16, amplitude: 0.015, daysPerRadian: 45 },
];

/** Synthetic daily rates into euros, so that sample ledgers need no server. */
export function generateSampleRates({
  startDate,
  endDate,
}: DateRange): FxRate[] {
  const dates = listDates(startDate, endDate).reverse();
  return RATE_CURVES.flatMap(({ base, mean, amplitude, daysPerRadian }) =>
    dates.map((date, ageInDays) => ({
      base,
      quote: 'EUR',
      date,
      rate: (mean + amplitude * Math.sin(ageInDays / daysPerRadian)).toFixed(4),
      rateDate: date,
      isProvisional: false,
      isManual: false,
      fetchedAt: `${date}T12:00:00.000Z`,
    })),
  );
}

/** Stores `ledger` in an empty database, with the euro as display currency. */
export async function seedSampleLedger(
  context: OperationContext,
  ledger: SampleLedger,
): Promise<void> {
  await changeDisplayCurrency(context, { currency: 'EUR' });
  await context.database.write(async connection => {
    await upsertRates(connection, ledger.rates);
    for (const snapshot of ledger.snapshots) {
      await writeSnapshot(context, connection, snapshot);
    }
    await writeTransactions(context, connection, ledger.transactions);
  });
}
