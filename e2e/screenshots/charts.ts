import { test } from '../support/screenshotTest';

test('charts', async ({ app, page, t, captureScreen }) => {
  await app.launch({ scenario: 'demo' });
  await app.selectTab(t('common.tabs.Analytics'));
  await page.getByTestId('donut').waitFor();
  await captureScreen('charts-month', { height: 1500 });
  for (const periodType of ['day', 'week', 'quarter', 'half', 'year']) {
    await app.pressButton(new RegExp(`^${t('analytics.period.type')}:`));
    await app.selectOption(
      new RegExp(`^${t(`common.periodTypes.${periodType}`)}`),
    );
    await captureScreen(`charts-${periodType}`, { height: 1500 });
  }
  await app.pressButton(new RegExp(`^${t('analytics.period.type')}:`));
  await captureScreen('charts-period-picker');
});

test('charts of an empty period', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await app.selectTab(t('common.tabs.Analytics'));
  await captureScreen('charts-empty');
});

test('charts of a period with only income', async ({
  app,
  t,
  captureScreen,
}) => {
  await app.launch({ scenario: 'crossingZero' });
  await app.selectTab(t('common.tabs.Analytics'));
  await captureScreen('charts-income-only');
});

test('charts with missing rates', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'incompleteTotals', network: 'offline' });
  await app.selectTab(t('common.tabs.Analytics'));
  await captureScreen('charts-incomplete', { height: 1300 });
});

test('charts with extreme content', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'transactionsExtreme', fontScale: 1.3 });
  await app.selectTab(t('common.tabs.Analytics'));
  await captureScreen('charts-extreme', { height: 1300 });
});

test('charts while loading', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty', database: 'slowReads' });
  await app.selectTab(t('common.tabs.Analytics'));
  await captureScreen('charts-loading');
});

test('charts after a failure', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty', database: 'failingReads' });
  await app.selectTab(t('common.tabs.Analytics'));
  await captureScreen('charts-failure');
});
