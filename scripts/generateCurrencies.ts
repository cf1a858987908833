import { writeFileSync } from 'node:fs';
import currencyCodes from 'currency-codes';
import { LANGUAGES } from '../src/domain/language';

/** ISO 4217 codes that are not money that people hold. */
const EXCLUDED_CODES = {
  funds: ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'VED'],
  metals: ['XAG', 'XAU', 'XPD', 'XPT'],
  accountingUnits: ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'],
  reserved: ['XTS', 'XXX'],
  withdrawn: ['ANG', 'CUC'],
};

/** Codes assigned after the list in `currency-codes` was published. */
const ADDED_CURRENCIES = [{ code: 'XCG', digits: 2 }];

/** A sign that the Commissioner font has a glyph for, after an optional country prefix. */
const SUPPORTED_SYMBOL = /^[A-Z]*[$£¥₩₫€₱₹]$/;

function getSymbol(currency: string): string {
  const symbol = new Intl.NumberFormat('en', { style: 'currency', currency })
    .formatToParts(1)
    .find(part => part.type === 'currency')?.value;
  return symbol && SUPPORTED_SYMBOL.test(symbol) ? symbol : currency;
}

function getNames(codes: string[], language: string): Record<string, string> {
  const displayNames = new Intl.DisplayNames(language, { type: 'currency' });
  return Object.fromEntries(
    codes.map(code => {
      const name = displayNames.of(code) ?? code;
      return [code, name[0].toUpperCase() + name.slice(1)];
    }),
  );
}

function writeJson(path: string, entries: [string, unknown][]): void {
  writeFileSync(
    path,
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
}

const excludedCodes = Object.values(EXCLUDED_CODES).flat();
const currencies = [...currencyCodes.data, ...ADDED_CURRENCIES]
  .filter(({ code }) => !excludedCodes.includes(code))
  .sort((first, second) => first.code.localeCompare(second.code, 'en'));
const includedCodes = currencies.map(({ code }) => code);

writeJson(
  'src/domain/currencies.generated.json',
  currencies.map(({ code, digits }) => [
    code,
    { exponent: digits, symbol: getSymbol(code) },
  ]),
);
writeJson(
  'src/i18n/currencyNames.generated.json',
  LANGUAGES.map(language => [language, getNames(includedCodes, language)]),
);
