import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { translateToEnglish } from './translations';

/** Launch options under which Undo stays on offer for as long as an assertion may wait. */
export const LONG_SNACKBAR_TIMEOUT = { screenReader: 'on' } as const;

/** Opens the entry sheet, types `keys` into the amount, and chooses `category`. */
export async function startEntry(
  app: AppDriver,
  keys: string,
  category = 'Groceries',
) {
  await app.pressButton('New entry');
  await app.waitForAnimations();
  await app.getField('Amount').pressSequentially(keys);
  await app.selectOption(category);
}

/** Drags `row` to the left and keeps holding it. */
export async function dragRow(row: Locator, distance: number) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.move(x + width - 5, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 5 - distance, y + height / 2, { steps: 12 });
}

export async function swipeRow(row: Locator, distance = 200) {
  await dragRow(row, distance);
  await row.page().mouse.up();
}

/** The text of each of `rows` from top to bottom. The list recycles rows, so document order is not display order. */
export function readRows(rows: Locator) {
  return rows.evaluateAll(elements =>
    elements
      .sort(
        (first, second) =>
          first.getBoundingClientRect().y - second.getBoundingClientRect().y,
      )
      .map(element => element.innerText.replace(/\s+/g, ' ')),
  );
}

/** Launches the app, by default with the `transactions` scenario, and opens the Transactions tab. */
export async function openTransactions(
  app: AppDriver,
  options: Parameters<AppDriver['launch']>[0] = {},
  t = translateToEnglish,
) {
  await app.launch({ scenario: 'transactions', ...options });
  await app.selectTab(t('common.tabs.Transactions'));
}
