import { getPeriod, shiftPeriod } from '../../../src/domain/period';
import {
  getCurrentDate,
  type OperationContext,
} from '../../../src/operations/context';
import { loadSettings } from '../../../src/operations/settings';
import { generateSummary } from '../../../src/operations/summaries';
import type { ApiClient } from '../../../src/services/api/apiClient';
import { seedDemoLedger } from '../../demo/demoLedger';
import { writeSummary } from '../../modelProvider/writeSummary';
import { grantAiAccess } from '../../testing/grantAiAccess';

/** The demo ledger of a subscriber, with summaries of the previous week, month and quarter. It needs no server. */
export async function seedScenario(context: OperationContext): Promise<void> {
  await seedDemoLedger(context);
  await grantAiAccess(context);
  const { services, database } = context;
  const { language, numberFormat } = await loadSettings(services);
  const api: ApiClient = {
    ...services.api,
    generateSummary: async request => ({ text: writeSummary(request) }),
  };
  for (const periodType of ['week', 'month', 'quarter'] as const) {
    const period = shiftPeriod(
      getPeriod(periodType, getCurrentDate(context)),
      -1,
    );
    await generateSummary(
      { database, services: { ...services, api } },
      { period, language, numberFormat },
    );
  }
}
