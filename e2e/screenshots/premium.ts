import { expireGracePeriod, openInsights } from '../support/premium';
import { test } from '../support/screenshotTest';

test('paywall', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty', billing: 'unavailable' });
  await openInsights(app, t);
  await app.pressButton(t('premium.unlock'));
  await captureScreen('paywall-unavailable');
  await app.setSwitches({ billing: 'cancelled' });
  await app.pressButton(t('common.retry'));
  await captureScreen('paywall');
  await app.pressButton(/39.99/);
  await captureScreen('paywall-cancelled');
  await app.setSwitches({ billing: 'pending' });
  await app.pressButton(/39.99/);
  await captureScreen('paywall-pending');
  await app.pressButton(t('premium.paywall.restore'));
  await captureScreen('paywall-nothing-to-restore');
  await app.setSwitches({ billing: 'success' });
  await app.pressButton(/39.99/);
  await captureScreen('subscription-success');
});

test('paywall while prices load', async ({ app, page, t, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await page.evaluate(() => {
    window.preview.device.billing.getPlans = () => new Promise(() => {});
  });
  await openInsights(app, t);
  await app.pressButton(t('premium.unlock'));
  await captureScreen('paywall-loading');
});

test('paywall during a purchase', async ({ app, page, t, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await page.evaluate(() => {
    window.preview.device.billing.purchase = () => new Promise(() => {});
  });
  await openInsights(app, t);
  await app.pressButton(t('premium.unlock'));
  await app.pressButton(/39.99/);
  await captureScreen('paywall-purchasing');
});

test('paywall with large text', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty', fontScale: 1.3 });
  await openInsights(app, t);
  await app.pressButton(t('premium.unlock'));
  await captureScreen('paywall-large-text', { height: 1000 });
  await app.pressButton(/39.99/);
  await captureScreen('subscription-success-large-text');
});

test('subscription in Settings', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'subscriber' });
  await app.pressButton(t('settings.title'));
  await captureScreen('settings-premium');
  await app.pressButton(/^Premium/);
  await captureScreen('subscription-details');
  await app.pressBack();
  await expireGracePeriod(app);
  await captureScreen('settings-unverified');
  await app.pressButton(new RegExp(t('premium.unverified.title')));
  await app.pressButton(t('common.retry'));
  await captureScreen('subscription-unverified');
});
