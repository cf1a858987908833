import type { PresetCategoryId } from '../../src/domain/category';

/** The first match wins, so income comes first: "hotel refund" is a refund. */
export const CATEGORY_PATTERNS: [PresetCategoryId, RegExp][] = [
  ['income-salary', /\b(salary|wages?|paycheck|bonus|got paid)\b/i],
  ['income-freelance', /\b(freelance|consulting|client)\b/i],
  ['income-investment-income', /\b(dividends?|interest)\b/i],
  ['income-gifts', /\b(gift from|birthday money)\b/i],
  ['income-refunds', /\b(refund(ed)?|cashback|reimbursement)\b/i],
  ['income-other', /\b(income|received|earned|sold|won)\b/i],
  [
    'expense-groceries',
    /\b(groceries|supermarket|bakery|bread|milk|fruit|food)\b/i,
  ],
  [
    'expense-eating-out',
    /\b(coffee|tea|cafe|breakfast|lunch|dinner|restaurant|pizza|burger|sushi|ramen|beer|drink)s?\b/i,
  ],
  [
    'expense-transport',
    /\b(taxi|uber|bus|train|tram|metro|fuel|petrol|gas|parking)\b/i,
  ],
  ['expense-housing', /\b(rent|mortgage|plumber|furniture)\b/i],
  ['expense-utilities', /\b(electricity|heating|water|internet|phone)\b/i],
  ['expense-health', /\b(gym|yoga|doctor|dentist|pharmacy|medicine)\b/i],
  ['expense-shopping', /\b(clothes|shoes|jacket|headphones|laptop|gift)\b/i],
  [
    'expense-entertainment',
    /\b(cinema|movie|concert|theatre|museum|game)s?\b/i,
  ],
  ['expense-subscriptions', /\b(subscription|netflix|spotify|icloud)\b/i],
  ['expense-travel', /\b(flight|hotel|hostel|airbnb|holiday)s?\b/i],
  ['expense-education', /\b(book|course|lesson|tuition|school)s?\b/i],
];

export const CURRENCY_PATTERNS: [string, RegExp][] = [
  ['EUR', /€|\b(eur|euros?)\b/i],
  ['USD', /\$|\b(usd|dollars?|bucks)\b/i],
  ['GBP', /£|\b(gbp|pounds?|quid)\b/i],
  ['JPY', /¥|\b(jpy|yen)\b/i],
  ['CHF', /\b(chf|(swiss )?francs?)\b/i],
  ['INR', /₹|\b(inr|rupees?)\b/i],
  ['KRW', /₩|\bkrw\b|(?<=\d )won\b/i],
  ['CNY', /\b(cny|yuan)\b/i],
  ['BTC', /₿|\b(btc|bitcoins?)\b/i],
];

export const RECURRENCE_PATTERNS: ['weekly' | 'monthly' | 'yearly', RegExp][] =
  [
    ['weekly', /\bweekly\b|(\b(a|per|each|every) |\/)week\b/i],
    ['monthly', /\bmonthly\b|(\b(a|per|each|every) |\/)month\b/i],
    ['yearly', /\b(yearly|annually)\b|(\b(a|per|each|every) |\/)year\b/i],
  ];

export const TRANSFER_PATTERN =
  /\b(transfer(red)?|moved|withdrew|withdrawal|(in)?to (my )?savings|pa(y|id) off)\b/i;

export const DAY_OFFSET_PATTERNS: [number, RegExp][] = [
  [-1, /\b(yesterday|last night)\b/i],
  [0, /\b(today|tonight|this morning)\b/i],
  [1, /\btomorrow\b/i],
];

/** In the order of `Date.getDay`. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];
