import { listQuickCategories } from './quickCategories';

/** Expense categories `a` to `j`, of which `b` is archived, and the income category `z`. */
const CATEGORIES = [
  { id: 'z', kind: 'income', archived: false },
  ...[...'abcdefghij'].map(id => ({
    id,
    kind: 'expense',
    archived: id === 'b',
  })),
];

function joinQuickIds(kind, pinnedIds) {
  return listQuickCategories(CATEGORIES, kind, pinnedIds)
    .map(({ id }) => id)
    .join('');
}

test('offers the first seven active categories of the kind', () => {
  expect(joinQuickIds('expense', [null])).toBe('acdefgh');
});

test('pinning a category that is on offer moves nothing', () => {
  expect(joinQuickIds('expense', ['d'])).toBe('acdefgh');
});

test('a pinned category displaces the last one', () => {
  expect(joinQuickIds('expense', ['j'])).toBe('acdefgj');
});

test('a pinned category is offered although archived', () => {
  expect(joinQuickIds('expense', ['b'])).toBe('abcdefg');
});

test('a pinned category of another kind is not offered', () => {
  expect(joinQuickIds('income', ['a'])).toBe('z');
});
