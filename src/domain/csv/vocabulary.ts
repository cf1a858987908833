import type { CategoryKind, PresetCategoryId } from '../category';
import { foldCase } from '../text';

/** The form in which the words below are written: lower case, no accents, single spaces for punctuation. */
export function normalizeWords(text: string): string {
  return foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_.,:/-]+/g, ' ')
    .trim();
}

/** The headers of each field in the app's languages, most specific first. */
export const FIELD_NAMES = {
  date: [
    'date',
    'datum',
    'fecha',
    'as of',
    'stichtag',
    'month',
    'monat',
    'mes',
    'mois',
  ],
  kind: ['kind', 'type', 'art', 'typ', 'tipo'],
  amount: ['amount', 'betrag', 'importe', 'montant'],
  currency: ['currency', 'wahrung', 'moneda', 'divisa', 'devise'],
  category: ['category', 'kategorie', 'categoria', 'categorie'],
  label: ['label', 'bezeichnung', 'etiqueta', 'libelle'],
  note: [
    'note',
    'notes',
    'notiz',
    'notizen',
    'nota',
    'notas',
    'comment',
    'comments',
    'kommentar',
    'comentario',
    'commentaire',
    'memo',
    'description',
    'beschreibung',
    'descripcion',
  ],
};

export type Field = keyof typeof FIELD_NAMES;

/** The pairs of headers under which a bank statement splits its amounts. */
export const DEBIT_CREDIT_NAMES = [
  ['debit', 'credit'],
  ['debit amount', 'credit amount'],
  ['money out', 'money in'],
  ['paid out', 'paid in'],
  ['withdrawals', 'deposits'],
  ['soll', 'haben'],
  ['debe', 'haber'],
  ['cargo', 'abono'],
];

export const KIND_PATTERNS: Record<CategoryKind, RegExp> = {
  asset: /^(assets?|verm(ö|oe)gen(swert)?|activos?|actifs?)$/i,
  liability:
    /^(liabilit(y|ies)|debts?|schuld(en)?|verbindlichkeit(en)?|pasivos?|deudas?|passifs?|dettes?)$/i,
  income: /^(income|einnahmen?|ingresos?|revenus?)$/i,
  expense: /^(expenses?|ausgaben?|gastos?|d[ée]penses?)$/i,
};

/** Headers of columns that are calculated from others, and would count a balance twice. */
export const TOTAL_PATTERN =
  /\b((sub)?tota(l|ls|les|ux)|sum|suma|somme|overall|net ?worth|nw|net assets|change|delta|diff|difference|differenz|diferencia|growth|gain|variacion|variation|evolution|patrimoine|patrimonio)\b|gesamt|summe\b|nettovermogen|anderung|[%δ]|^(net|netto|neto|assets|liabilities|vermogen|verbindlichkeiten|activos|pasivos|actifs?|passifs?)$/;

/** Headers of numeric columns that hold no money. */
export const NON_MONETARY_PATTERN =
  /^(|#|id|no|nr|index|year|jahr|ano|annee|month|monat|mes|mois|age|alter|edad)$|\b(rate|kurs|taux)\b/;

/** The first match wins, so "home loan" is a mortgage and "car loan" a loan. */
export const CATEGORY_PATTERNS: [PresetCategoryId, RegExp][] = [
  [
    'liability-mortgages',
    /mortgage|home loan|hypothe[kq]|hipoteca|baufinanz|(immobilien|haus)(kredit|darlehen)|(pret|credit)s? immo/,
  ],
  [
    'liability-credit-cards',
    /credit ?card|kreditkarte|tarjeta|\b(visa|amex|mastercard|carte)\b|^(?!.*\b(debit|prepaid|gift)\b).*\bcards?\b/,
  ],
  [
    'liability-loans',
    /loan|\bdebts?\b|overdraft|heloc|line of credit|kredit|darlehen|schulden|bafog|prestamo|deuda|emprunt|\b(prets?|dettes?)\b/,
  ],
  [
    'asset-pension',
    /pension|retire|40[13] ?\(?[kb]|\b(ira|roth|sipp|rrsp|super|per)\b|rente|vorsorge|riester|jubilacion|retraite/,
  ],
  [
    'asset-savings',
    /saving|emergency|rainy day|deposit|tagesgeld|festgeld|spar(?!kasse|da)|notgroschen|ahorro|epargne|livret/,
  ],
  [
    'asset-investments',
    /invest|invers|broker|stock|share|\b(etfs?|funds?|fonds|fondos?|bonds?|isa|tfsa|pea)\b|[ck]r[yi]pto|bitcoin|depot|aktien|acciones|bourse|assurance vie/,
  ],
  [
    'asset-real-estate',
    /\b(house|home|flat|condo|haus|casa|piso)\b|ap+arte?ment|property|wohnung|immobil|vivienda|maison/,
  ],
  ['asset-cash', /che(ck|qu)ing|current|everyday|cash|giro|corriente|courant/],
];
