import { test } from '../support/screenshotTest';

test('dashboard', async ({ app, page, t, captureScreen }) => {
  await app.launch({ scenario: 'demo' });
  await page.getByRole('slider').waitFor();
  await captureScreen('dashboard');
  await captureScreen('dashboard-full-length', { height: 2100 });
  await page.getByRole('slider').click();
  await captureScreen('dashboard-pointer');
  for (const range of ['month', 'year', 'all']) {
    await app.selectTab(t(`dashboard.ranges.${range}.name`));
    await captureScreen(`dashboard-range-${range}`);
  }
  await app.pressButton(new RegExp(t('dashboard.netWorth.estimate')));
  await captureScreen('dashboard-estimate-sum');
  await app.pressBack();
  await app.waitForAnimations();
  await app.pressButton(t('dashboard.header.hideAmounts'));
  await captureScreen('dashboard-hidden-amounts');
});

const CHART_SCENARIOS = {
  'snapshot-today': 'snapshotToday',
  'snapshot-earlier': 'snapshotEarlier',
  'distant-snapshots': 'distantSnapshots',
  flat: 'flatNetWorth',
  'crossing-zero': 'crossingZero',
  'twelve-digits': 'extremeSnapshots',
  'ten-years': 'large',
};

for (const [name, scenario] of Object.entries(CHART_SCENARIOS)) {
  test(`chart: ${name}`, async ({ app, page, t, captureScreen }) => {
    await app.launch({ scenario });
    await page.getByRole('slider').waitFor();
    if (scenario !== 'snapshotToday') {
      await app.selectTab(t('dashboard.ranges.all.name'));
    }
    await captureScreen(`chart-${name}`, { height: 844 });
  });
}

test('dashboard without a snapshot', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'transactionsOnly' });
  await app.getButton(t('dashboard.empty.addSnapshot')).waitFor();
  await captureScreen('dashboard-transactions-only', { height: 1100 });
});

test('dashboard with missing rates', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'incompleteTotals', network: 'offline' });
  await app.pressButton(t('dashboard.chart.lookUp'));
  await app.pickDate('2026-12-15');
  await captureScreen('dashboard-incomplete', { height: 1300 });
});

test('dashboard with extreme content', async ({
  app,
  page,
  t,
  captureScreen,
}) => {
  await app.launch({ scenario: 'extremeSnapshots', fontScale: 1.3 });
  await page.getByRole('slider').click();
  await captureScreen('dashboard-extreme', { height: 2100 });
  await app.pressButton(new RegExp(t('dashboard.netWorth.estimate')));
  await captureScreen('dashboard-extreme-sum');
});

test('dashboard with large text', async ({ app, page, captureScreen }) => {
  await app.launch({ scenario: 'demo', fontScale: 1.3 });
  await page.getByRole('slider').waitFor();
  await captureScreen('dashboard-large-text', { height: 2100 });
});

test('dashboard while loading', async ({ app, captureScreen }) => {
  await app.launch({ scenario: 'empty', database: 'slowReads' });
  await captureScreen('dashboard-loading');
});

test('dashboard after a failure', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty', database: 'failingReads' });
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('dashboard-failure');
});
