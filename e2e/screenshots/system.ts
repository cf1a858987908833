import { test } from '../support/screenshotTest';

test('launch screen', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'locked' });
  await app.getButton(t('common.tabs.newEntry')).waitFor();
  await app.page.evaluate(() =>
    window.preview.device.appState.emit('background'),
  );
  await captureScreen('system-launch');
});

test('newer schema', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'newerSchema' });
  await captureScreen('system-newer-schema');
  await app.pressButton(t('csvExport.title'));
  await captureScreen('system-newer-schema-export');
  await app.launch({ scenario: 'newerSchema', fontScale: 1.3 });
  await captureScreen('system-newer-schema-large-text');
});

test('unsupported client', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty', api: '426' });
  await app.pressButton(t('common.tabs.newEntry'));
  await app.pressButton(t('entry.currencyLabel', { currency: 'EUR' }));
  await app.pickCurrency('USD');
  await app.getButton(t('system.incompatible.recheck')).waitFor();
  await captureScreen('system-unsupported');
  await app.pressButton(t('system.incompatible.recheck'));
  await captureScreen('system-unsupported-rechecked');
});

test('damaged database', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'damagedDatabase' });
  await captureScreen('system-database');
  await app.pressButton(t('common.retry'));
  await captureScreen('system-database-retried');
});

test('render error', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await app.page.evaluate(() => {
    window.preview.device.backButton.subscribe = () => {
      throw new Error('Simulated fault');
    };
  });
  await app.pressButton(t('common.tabs.newEntry'));
  await app.getButton(t('system.crash.restart')).waitFor();
  await captureScreen('system-crash');
});
