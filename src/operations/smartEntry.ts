import { selectCategories } from '../database/categoryRepository';
import { selectDisplayCurrency } from '../database/ledgerRepository';
import { isCalendarDate } from '../domain/calendarDate';
import { isCurrencyCode } from '../domain/currency';
import { parseAmount } from '../domain/money';
import type { Draft } from '../domain/smartEntry';
import { getCategoryName } from '../i18n/names';
import type { ApiSchemas } from '../services/api/apiClient';
import type { Recording } from '../services/recorder';
import { requireAiAccess } from './aiAccess';
import { getCurrentDate, type OperationContext } from './context';
import { createId } from './createId';
import { loadSettings } from './settings';

export interface EntryText {
  text: string;
  source: 'text' | 'voice';
}

export interface ParseResult {
  drafts: Draft[];
  /** Entries that the text mentions, but that cannot be saved as they were read. */
  rejectedItems: ApiSchemas['RejectedItem'][];
}

async function listParseCategories(
  context: OperationContext,
): Promise<ApiSchemas['ParseCategory'][]> {
  const { language } = await loadSettings(context.services);
  const categories = await context.database.read(selectCategories);
  return categories.flatMap(({ id, name, kind, archived }) =>
    !archived && (kind === 'income' || kind === 'expense')
      ? { id, name: getCategoryName({ id, name }, language), type: kind }
      : [],
  );
}

function toDraft(
  item: ApiSchemas['ParsedItem'],
  source: EntryText['source'],
): Draft | ApiSchemas['RejectedItem'] {
  const { type, currency, date, note, recurrence } = item;
  // A newer server can know currencies that this app version does not.
  if (!isCurrencyCode(currency)) {
    return { note, invalidField: 'currency' };
  }
  if (!isCalendarDate(date)) {
    return { note, invalidField: 'date' };
  }
  const amount = parseAmount(item.amount, currency, '1,234.56');
  if ('error' in amount) {
    return { note, invalidField: 'amount' };
  }
  return {
    id: createId(),
    type,
    amountMinor: amount.amountMinor,
    currency,
    categoryId: item.category,
    date,
    note,
    source,
    recurrence,
    recurrenceEnd: null,
  };
}

/** Saves nothing: the user confirms the drafts first. */
export async function parseEntryText(
  context: OperationContext,
  { text, source }: EntryText,
): Promise<ParseResult> {
  await requireAiAccess(context);
  const response = await context.services.api.parseTransactions({
    text,
    displayCurrency: await context.database.read(selectDisplayCurrency),
    categories: await listParseCategories(context),
    today: getCurrentDate(context),
  });
  const results = response.items.map(item => toDraft(item, source));
  return {
    drafts: results.filter(result => 'id' in result),
    rejectedItems: [
      ...response.rejectedItems,
      ...results.filter(result => 'invalidField' in result),
    ],
  };
}

export async function transcribeRecording(
  context: OperationContext,
  recording: Recording,
): Promise<string> {
  await requireAiAccess(context);
  const response = await context.services.api.transcribeAudio(recording.file);
  return response.transcript;
}
