import {
  addLine,
  changeDraftDate,
  createDraft,
  editLine,
  getNextHoldingId,
  isDraftDirty,
  listActiveLines,
  normalizeLineAmount,
  removeLine,
  restoreLine,
  validateDraft,
} from './snapshotDraft';

function buildSnapshot(date, amountsByHoldingId) {
  const lines = Object.entries(amountsByHoldingId).map(
    ([holdingId, amountMinor]) => ({
      holdingId,
      kind: holdingId === 'loan' ? 'liability' : 'asset',
      categoryId: `${holdingId}-category`,
      label: '',
      currency: 'EUR',
      amountMinor,
    }),
  );
  return { id: `snapshot-${date}`, date, note: null, lines };
}

function buildSource(date, referenceSnapshot, savedSnapshot = null) {
  return {
    date,
    referenceSnapshot,
    savedSnapshot,
    conflictingSnapshotId: null,
  };
}

function listAmounts(draft) {
  return listActiveLines(draft).map(
    line => `${line.holdingId} ${line.amountText}`,
  );
}

const MARCH = buildSnapshot('2026-03-01', { cash: 10_000, car: 70_000 });
const JUNE = buildSnapshot('2026-06-01', {
  loan: 5000,
  cash: 20_000,
  fund: 150_000,
});
const APRIL_SOURCE = buildSource('2026-04-01', MARCH);
const NEW_DRAFT = createDraft(buildSource('2026-07-01', JUNE), '1,234.56');
const SAVED_DRAFT = createDraft(
  buildSource('2026-06-01', MARCH, JUNE),
  '1,234.56',
);
const GOLD = {
  holdingId: 'gold',
  kind: 'asset',
  categoryId: 'gold-category',
  currency: 'EUR',
};

describe('createDraft', () => {
  test('copies the reference snapshot, assets first', () => {
    expect(listAmounts(NEW_DRAFT)).toEqual([
      'cash 200.00',
      'fund 1,500.00',
      'loan 50.00',
    ]);
  });

  test('starts the first snapshot without lines', () => {
    expect(
      createDraft(buildSource('2026-07-01', null), '1,234.56').lines,
    ).toEqual([]);
  });
});

describe('changeDraftDate', () => {
  test('replaces untouched lines with those before the new date', () => {
    expect(listAmounts(changeDraftDate(NEW_DRAFT, APRIL_SOURCE))).toEqual([
      'cash 100.00',
      'car 700.00',
    ]);
  });

  test('keeps an edited line', () => {
    const draft = editLine(NEW_DRAFT, 'cash', { amountText: '123' });

    expect(listAmounts(changeDraftDate(draft, APRIL_SOURCE))).toEqual([
      'cash 123',
      'car 700.00',
    ]);
  });

  test('keeps an edited line that the new reference lacks', () => {
    const draft = editLine(NEW_DRAFT, 'fund', { label: 'Index funds' });

    expect(listAmounts(changeDraftDate(draft, APRIL_SOURCE))).toEqual([
      'cash 100.00',
      'car 700.00',
      'fund 1,500.00',
    ]);
  });

  test('keeps an added line', () => {
    const draft = addLine(NEW_DRAFT, GOLD);

    expect(listAmounts(changeDraftDate(draft, APRIL_SOURCE))).toEqual([
      'cash 100.00',
      'car 700.00',
      'gold ',
    ]);
  });

  test('does not bring a removed line back', () => {
    const draft = removeLine(NEW_DRAFT, 'cash');

    expect(listAmounts(changeDraftDate(draft, APRIL_SOURCE))).toEqual([
      'car 700.00',
    ]);
  });

  test('keeps every line of a saved snapshot', () => {
    const draft = changeDraftDate(
      SAVED_DRAFT,
      buildSource('2026-04-01', MARCH, JUNE),
    );

    expect(listAmounts(draft)).toEqual([
      'cash 200.00',
      'fund 1,500.00',
      'loan 50.00',
    ]);
  });
});

test('a restored line returns to its position with its edit', () => {
  const draft = removeLine(
    editLine(NEW_DRAFT, 'cash', { amountText: '7' }),
    'cash',
  );

  expect(listAmounts(restoreLine(draft, 'cash'))).toEqual([
    'cash 7',
    'fund 1,500.00',
    'loan 50.00',
  ]);
});

describe('normalizeLineAmount', () => {
  function normalizeAmount(amountText) {
    const draft = editLine(NEW_DRAFT, 'cash', { amountText });
    return listActiveLines(normalizeLineAmount(draft, 'cash'))[0].amountText;
  }

  test('completes the decimals', () => {
    expect(normalizeAmount('61,400.5')).toBe('61,400.50');
  });

  test('leaves excess zeros, so that 285.000 is never saved as 285', () => {
    expect(normalizeAmount('285.000')).toBe('285.000');
  });
});

describe('getNextHoldingId', () => {
  test('skips a removed line', () => {
    expect(getNextHoldingId(removeLine(NEW_DRAFT, 'fund'), 'cash')).toBe(
      'loan',
    );
  });

  test('ends after the last liability', () => {
    expect(getNextHoldingId(NEW_DRAFT, 'loan')).toBeNull();
  });
});

describe('isDraftDirty', () => {
  test('is false after passing through a field', () => {
    expect(isDraftDirty(normalizeLineAmount(NEW_DRAFT, 'cash'))).toBe(false);
  });

  test.each([
    ['an edited amount', editLine(NEW_DRAFT, 'cash', { amountText: '1' })],
    ['a removed line', removeLine(NEW_DRAFT, 'cash')],
    ['a note', { ...NEW_DRAFT, note: 'Bonus' }],
    ['a new date for a saved snapshot', { ...SAVED_DRAFT, date: '2026-06-02' }],
  ])('is true with %s', (_name, draft) => {
    expect(isDraftDirty(draft)).toBe(true);
  });
});

describe('validateDraft', () => {
  test('keeps the ids of a saved snapshot and its holdings', () => {
    expect(validateDraft(SAVED_DRAFT).input).toMatchObject({
      id: 'snapshot-2026-06-01',
      lines: [
        { holdingId: 'cash', amountMinor: 20_000 },
        { holdingId: 'fund', amountMinor: 150_000 },
        { holdingId: 'loan', amountMinor: 5000 },
      ],
    });
  });

  test('accepts a zero balance', () => {
    const draft = editLine(NEW_DRAFT, 'cash', { amountText: '0' });

    expect(validateDraft(draft).input.lines[0].amountMinor).toBe(0);
  });

  test('names the first invalid line in display order', () => {
    const draft = addLine(
      editLine(NEW_DRAFT, 'loan', { amountText: '−1' }),
      GOLD,
    );

    expect(validateDraft(draft)).toEqual({
      error: 'invalidAmount',
      holdingId: 'gold',
    });
  });

  test('needs one line', () => {
    const draft = ['cash', 'fund', 'loan'].reduce(removeLine, NEW_DRAFT);

    expect(validateDraft(draft)).toEqual({ error: 'noLines' });
  });
});
