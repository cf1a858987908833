import { expect, test } from './support/test';

async function addEntry(app, { type, amount, category, date }) {
  await app.pressButton('New entry');
  await app.selectOption(type);
  await app.getField('Amount').fill(amount);
  await app.selectOption(category);
  await app.pressButton(/^Date/);
  await app.pickDate(date);
  await app.pressButton(`Save ${type.toLowerCase()}`);
}

async function lookUpDate(app, date) {
  await app.pressButton('Look up a day');
  await app.pickDate(date);
}

/** Touches the centre of the chart, moves by the given distances, and keeps holding. */
async function dragTouch(page, distanceX, distanceY) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  const session = await page.context().newCDPSession(page);
  const STEP_COUNT = 20;
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + (distanceX * step) / STEP_COUNT,
          y: y + height / 2 + (distanceY * step) / STEP_COUNT,
        },
      ],
    });
  }
}

test('a day’s estimate is the snapshot plus income minus expenses', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'empty', now: '2026-03-20T10:00:00Z' });
  await app.pressButton('Add your first snapshot');
  await app.pressButton(/^Date/);
  await app.pickDate('2026-03-01');
  await app.pressButton('Add Savings');
  await app.getField('Amount for Savings').fill('8000');
  await app.pressButton('Save snapshot');
  await addEntry(app, {
    type: 'Income',
    amount: '3000',
    category: 'Salary',
    date: '2026-03-05',
  });
  await addEntry(app, {
    type: 'Expense',
    amount: '500',
    category: 'Groceries',
    date: '2026-03-06',
  });
  await app.selectTab('Home');

  await lookUpDate(app, '2026-03-10');

  await expect(page.getByRole('slider')).toHaveText(
    '€10,500.0010 Mar · Estimated',
  );
});

test('looking up a day outside the range extends the range', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'distantSnapshots' });

  await lookUpDate(app, '2024-02-29');

  await expect(page.getByRole('slider')).toHaveText(
    '€12,400.0029 Feb 2024 · Estimated',
  );
  await expect(
    page.getByRole('tab', { name: 'all time', selected: true }),
  ).toBeVisible();
});

test('a second tap on a point dismisses the pointer', async ({ app, page }) => {
  await app.launch({ scenario: 'snapshotEarlier' });
  const chart = page.getByRole('slider');
  await chart.click();
  await expect(chart).toHaveText('€10,300.0013 Dec · Estimated');

  await chart.click();

  await expect(chart).toBeEmpty();
});

test('the pointer marks an incomplete snapshot', async ({ app, page }) => {
  await app.launch({ scenario: 'incompleteTotals', network: 'offline' });

  await lookUpDate(app, '2026-12-15');

  await expect(page.getByRole('slider')).toHaveText(
    '€9,500.0015 Dec · Snapshot · Incomplete',
  );
});

test('a first snapshot dated today is one dot with an explanation', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'snapshotToday' });

  await expect(app.getText(/^Your first dot/)).toBeVisible();
  await expect(page.getByTestId('date-label')).toHaveText(['25 Dec']);
});

test('the line runs from the centre of the first marker to that of the last', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'crossingZero' });
  const readBounds = locator =>
    locator.evaluate(element => element.getBoundingClientRect().toJSON());
  const markers = page.getByTestId('markers').locator('circle');

  const line = await readBounds(
    page.getByTestId('plot').locator('path[stroke-dasharray]'),
  );
  const first = await readBounds(markers.first());
  const last = await readBounds(markers.last());

  expect(line).toMatchObject({
    left: expect.closeTo(first.x + first.width / 2, 0),
    bottom: expect.closeTo(first.y + first.height / 2, 0),
    right: expect.closeTo(last.x + last.width / 2, 0),
    top: expect.closeTo(last.y + last.height / 2, 0),
  });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a horizontal drag moves the pointer', async ({ app, page }) => {
    await app.launch({ scenario: 'snapshotEarlier' });

    await dragTouch(page, -140, 0);

    await expect(page.getByRole('slider')).toHaveText(
      '€8,000.001 Dec · Snapshot',
    );
  });

  test('a vertical drag scrolls the screen and shows no pointer', async ({
    app,
    page,
  }) => {
    await app.launch({ scenario: 'snapshotEarlier' });

    await dragTouch(page, 0, -240);

    await expect(app.getButton('Settings')).not.toBeInViewport();
    await expect(page.getByRole('slider')).toBeEmpty();
  });
});
