import Big from 'big.js';
import { z } from 'zod';
import {
  calendarDateSchema,
  countDaysBetween,
  type CalendarDate,
} from './calendarDate';
import { currencyCodeSchema } from './currency';
import { tryConvertAmount } from './money';

const PROVISIONAL_RATE_LIFETIME_MS = 24 * 60 * 60 * 1000;
const MAX_UNMARKED_RATE_AGE_DAYS = 7;

/** `pending` counts at an earlier day's rate; `missing` has no rate and is left out of totals. */
export const RATE_STATUSES = [
  'final',
  'provisional',
  'pending',
  'missing',
] as const;

export type RateStatus = (typeof RATE_STATUSES)[number];

/** A cached or entered rate, in units of `quote` per unit of `base`. */
export interface FxRate {
  base: string;
  quote: string;
  date: CalendarDate;
  rate: string;
  /** The day on which the rate was observed, on or before `date`. */
  rateDate: CalendarDate;
  isProvisional: boolean;
  isManual: boolean;
  fetchedAt: string;
}

/** Identifies the rate from `currency` into the display currency on `date`. */
export interface RateKey {
  currency: string;
  date: CalendarDate;
}

export interface AppliedRate {
  rateUsed: string | null;
  rateDate: CalendarDate | null;
  rateStatus: RateStatus;
}

export interface Conversion extends AppliedRate {
  /** `null` when the amount is left out: its rate is missing, or the result is beyond a safe integer. */
  convertedMinor: number | null;
  displayCurrency: string;
}

export const rateSchema = z.string().regex(/^(?=.*[1-9])\d+(\.\d+)?$/);

export const manualRateInputSchema = z.object({
  currency: currencyCodeSchema,
  date: calendarDateSchema,
  /** Units of the display currency per unit of `currency`. */
  rate: rateSchema,
});

export type ManualRateInput = z.input<typeof manualRateInputSchema>;

/** Reads a typed rate, in which a comma or a point is the decimal separator; `null` unless it is positive. */
export function parseRateInput(text: string): string | null {
  const decimalText = text
    .trim()
    .replace(',', '.')
    .replace(/^\./, '0.')
    .replace(/\.$/, '');
  return rateSchema.safeParse(decimalText).success
    ? new Big(decimalText).toFixed()
    : null;
}

/** `nearestRate` is the pair's latest cached rate on or before the date. */
export function resolveRate(
  { currency, date }: RateKey,
  displayCurrency: string,
  nearestRate: FxRate | undefined,
): AppliedRate {
  if (currency === displayCurrency) {
    return { rateUsed: '1', rateDate: date, rateStatus: 'final' };
  }
  if (!nearestRate) {
    return { rateUsed: null, rateDate: null, rateStatus: 'missing' };
  }
  const exactStatus = nearestRate.isProvisional ? 'provisional' : 'final';
  return {
    rateUsed: nearestRate.rate,
    rateDate: nearestRate.rateDate,
    rateStatus: nearestRate.date === date ? exactStatus : 'pending',
  };
}

export function applyRate(
  amountMinor: number,
  currency: string,
  displayCurrency: string,
  { rateUsed, rateDate, rateStatus }: AppliedRate,
): Conversion {
  let convertedMinor: number | null = null;
  if (currency === displayCurrency) {
    convertedMinor = amountMinor;
  } else if (rateUsed !== null) {
    convertedMinor = tryConvertAmount(
      amountMinor,
      currency,
      displayCurrency,
      rateUsed,
    );
  }
  return { convertedMinor, displayCurrency, rateUsed, rateDate, rateStatus };
}

export function shouldRequestRate(
  date: CalendarDate,
  nearestRate: FxRate | undefined,
  now: Date,
): boolean {
  if (nearestRate?.date !== date) {
    return true;
  }
  // The age is negative when the clock was set back after the request.
  const ageMs = Math.abs(now.getTime() - Date.parse(nearestRate.fetchedAt));
  return nearestRate.isProvisional && ageMs >= PROVISIONAL_RATE_LIFETIME_MS;
}

/** Whether an entry carries the "Rate pending" tag: the server has given no rate for its date. */
export function isRatePending(rateStatus: RateStatus): boolean {
  return rateStatus === 'pending' || rateStatus === 'missing';
}

/** Whether `rateDate` is so much older than the entry's `date` that it is shown. */
export function isRateOutdated(
  rateDate: CalendarDate,
  date: CalendarDate,
): boolean {
  return countDaysBetween(rateDate, date) > MAX_UNMARKED_RATE_AGE_DAYS;
}
