import { addDays, toLocalDate } from '../../src/domain/calendarDate';
import { CURRENCY_CODES } from '../../src/domain/currency';
import { foldCase } from '../../src/domain/text';
import type { components } from '../../src/services/api/generated';
import {
  CATEGORY_PATTERNS,
  CURRENCY_PATTERNS,
  DAY_OFFSET_PATTERNS,
  RECURRENCE_PATTERNS,
  TRANSFER_PATTERN,
  WEEKDAYS,
} from './vocabulary';

type ParseRequest = components['schemas']['ParseRequest'];
/** As the prompt asks of a model, a field that the text does not state is an empty string. */
type ModelItem = components['schemas']['ParsedItem'];

const SEPARATOR_PATTERN = /([;\n]|,(?!\d)|\.\s|\s(?:and|then)\s)/i;
const AMOUNT_PATTERN = /(\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:[.,](\d+))?(k\b)?/gi;
const ISO_DATE_PATTERN = /\b\d{4}-\d{2}-\d{2}\b/;
const DAYS_AGO_PATTERN = /\b(\d{1,3}) days? ago\b/i;
const LEADING_FILLER_PATTERN =
  /^(?:[\s,;.]|(?:and|then|i|spent|paid|bought|on|for|an?)\s)+/i;
const TRAILING_FILLER_PATTERN = /(?:[\s,;.:]|\b(?:for|of|on|was|cost)\b)+$/i;

const ALL_CURRENCY_PATTERNS = CURRENCY_PATTERNS.concat(
  CURRENCY_CODES.map((code): [string, RegExp] => [
    code,
    new RegExp(`\\b${code}\\b`),
  ]),
);

/** Returns the value of the first matching pattern, and `text` without that match. */
function extractValue<T>(
  text: string,
  patterns: [T, RegExp][],
): [T | undefined, string] {
  const match = patterns.find(([, pattern]) => pattern.test(text));
  return match ? [match[0], text.replace(match[1], ' ')] : [undefined, text];
}

function extractDate(
  text: string,
  today: string,
): [string | undefined, string] {
  const isoDate = ISO_DATE_PATTERN.exec(text);
  if (isoDate) {
    return [isoDate[0], text.replace(ISO_DATE_PATTERN, ' ')];
  }
  const daysAgo = DAYS_AGO_PATTERN.exec(text);
  if (daysAgo) {
    return [
      addDays(today, -Number(daysAgo[1])),
      text.replace(DAYS_AGO_PATTERN, ' '),
    ];
  }
  const todayIndex = toLocalDate(today).getDay();
  const weekdayPatterns = WEEKDAYS.map((weekday, index): [number, RegExp] => [
    -((todayIndex - index + 7) % 7),
    new RegExp(`\\b((on|last) )?${weekday}\\b`, 'i'),
  ]);
  const [dayOffset, remainder] = extractValue(text, [
    ...DAY_OFFSET_PATTERNS,
    ...weekdayPatterns,
  ]);
  return [
    dayOffset === undefined ? undefined : addDays(today, dayOffset),
    remainder,
  ];
}

/** The amount is the last number, so that "2 coffees 7" costs 7. */
function extractAmount(text: string): [string | undefined, string] {
  const match = [...text.matchAll(AMOUNT_PATTERN)].at(-1);
  if (!match) {
    return [undefined, text];
  }
  const [matchedText, integer, fraction, thousandsSuffix] = match;
  const amount = integer.replaceAll(',', '') + (fraction ? `.${fraction}` : '');
  return [
    thousandsSuffix ? String(Number(`${amount}e3`)) : amount,
    `${text.slice(0, match.index)} ${text.slice(match.index + matchedText.length)}`,
  ];
}

function formatNote(text: string): string {
  const note = text
    .replace(LEADING_FILLER_PATTERN, '')
    .replace(TRAILING_FILLER_PATTERN, '')
    .replace(/\s+/g, ' ');
  return note.charAt(0).toUpperCase() + note.slice(1);
}

function classifyNote(
  note: string,
  categories: ParseRequest['categories'],
): Pick<ModelItem, 'type' | 'category'> {
  const namedCategory = categories.find(
    ({ id, name }) =>
      !id.endsWith('-other') &&
      foldCase(` ${note} `).includes(foldCase(` ${name} `)),
  );
  if (namedCategory) {
    return { type: namedCategory.type, category: namedCategory.id };
  }
  const [category = ''] = extractValue(note, CATEGORY_PATTERNS);
  return {
    type: category.startsWith('income-') ? 'income' : 'expense',
    category,
  };
}

/** A part with no number joins its neighbour, so "fish and chips 8" is one entry. */
function splitEntries(text: string): string[] {
  const entries: string[] = [];
  let pendingText = '';
  for (const part of text.split(SEPARATOR_PATTERN)) {
    pendingText += part;
    if (/\d/.test(part)) {
      entries.push(pendingText);
      pendingText = '';
    }
  }
  if (entries.length > 0) {
    entries[entries.length - 1] += pendingText;
  }
  return entries;
}

function parseEntry(text: string, request: ParseRequest): ModelItem {
  const [date = '', textWithoutDate] = extractDate(text, request.today);
  const [recurrence = 'none', textWithoutRecurrence] = extractValue(
    textWithoutDate,
    RECURRENCE_PATTERNS,
  );
  const [currency = '', textWithoutCurrency] = extractValue(
    textWithoutRecurrence,
    ALL_CURRENCY_PATTERNS,
  );
  const [amount = '', textWithoutAmount] = extractAmount(textWithoutCurrency);
  const note = formatNote(textWithoutAmount);
  const { type, category } = classifyNote(note, request.categories);
  return { type, amount, currency, category, date, note, recurrence };
}

/** Reads simple English entries by rule. */
export function parseEntries(request: ParseRequest): ModelItem[] {
  return splitEntries(request.text)
    .filter(text => !TRANSFER_PATTERN.test(text))
    .map(text => parseEntry(text, request));
}
