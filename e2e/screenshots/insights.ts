import {
  expireGracePeriod,
  openInsights,
  openSmartEntry,
  parseText,
} from '../support/premium';
import { test } from '../support/screenshotTest';

test('insights', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'summaries', network: 'offline' });
  await openInsights(app, t);
  await app.getButton(t('insights.generate')).waitFor();
  await captureScreen('insights-no-summary');
  await app.pressButton(t('insights.generate'));
  await captureScreen('insights-failure');
  await app.setSwitches({ network: 'online', api: 'paused' });
  await app.pressButton(t('common.retry'));
  await captureScreen('insights-writing');
  await app.setSwitches({ api: 'normal' });
  await app.getButton(t('insights.regenerate')).waitFor();
  await captureScreen('insights');
  await openSmartEntry(app, t);
  await parseText(app, 'Dinner 128', t);
  await app.pressButton(t('smartEntry.save.action'));
  await captureScreen('insights-outdated');
});

test('insights with hidden amounts', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'summaries' });
  await app.pressButton(t('dashboard.header.hideAmounts'));
  await openInsights(app, t);
  await app.pressButton(t('analytics.period.previous'));
  await captureScreen('insights-hidden');
  await app.setSwitches({ database: 'pausedReads' });
  await app.pressButton(t('analytics.period.previous'));
  await captureScreen('insights-loading');
});

test('insights for a free user', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await openInsights(app, t);
  await captureScreen('insights-free');
});

test('insights without transactions', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'subscriber' });
  await openInsights(app, t);
  await captureScreen('insights-zero-totals');
  await app.pressButton(t('insights.generate'));
  await captureScreen('insights-empty');
  await expireGracePeriod(app);
  await captureScreen('insights-unverified');
});

test('insights without a rate', async ({ app, t, captureScreen }) => {
  await app.launch({
    scenario: 'incompleteTotals',
    network: 'offline',
    premium: true,
  });
  await openInsights(app, t);
  await app.pressButton(
    t('analytics.period.typeLabel', { type: t('common.periodTypes.month') }),
  );
  await app.selectOption(new RegExp(`^${t('common.periodTypes.day')}`));
  await app.pressButton(t('insights.generate'));
  await app.getText(t('insights.excluded.title')).waitFor();
  await captureScreen('insights-excluded');
});

test('insights that fail to load', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'subscriber' });
  await openInsights(app, t);
  await app.setSwitches({ database: 'failingReads' });
  await app.pressButton(t('analytics.period.previous'));
  await app.getText(t('common.loadFailure.title')).waitFor();
  await captureScreen('insights-load-failure');
});
