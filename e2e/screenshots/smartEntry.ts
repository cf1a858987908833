import {
  openInsights,
  openSmartEntry,
  parseText,
  pressMicrophone,
  recordSpeech,
  waitForSpeech,
} from '../support/premium';
import { test } from '../support/screenshotTest';

test('smart entry', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo', premium: true });
  await openSmartEntry(app, t);
  await captureScreen('smart-entry');
  await parseText(app, 'Coffee 3.50, gym 49 a month, salary 4000', t);
  await captureScreen('ai-consent');
  await app.pressButton(t('premium.consent.accept'));
  await app.getButton(t('smartEntry.save.action')).waitFor();
  await captureScreen('smart-entry-drafts');
  await app.setSwitches({ database: 'failingWrites' });
  await app.pressButton(t('smartEntry.save.action'));
  await captureScreen('smart-entry-save-failure');
  await app.setSwitches({ database: 'normal' });
  await app.pressButton(/^Gym.*49/);
  await captureScreen('smart-entry-edit-draft');
  await app.pressBack();
  await parseText(app, 'Taxi £18 yesterday, lunch 12.345 EUR', t);
  await app.getText(/GBP/).waitFor();
  await captureScreen('smart-entry-converted');
  await parseText(app, 'What a lovely day', t);
  await app.getText(t('smartEntry.noEntries')).waitFor();
  await captureScreen('smart-entry-no-entries');
  await app.setSwitches({ network: 'offline' });
  await parseText(app, 'Coffee 3.50', t);
  await captureScreen('smart-entry-failure');
  await app
    .getField(t('smartEntry.text.label'))
    .fill('Coffee 3.50, '.repeat(40));
  await captureScreen('smart-entry-too-long');
});

test('smart entry for a free user', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await openSmartEntry(app, t);
  await captureScreen('smart-entry-free');
});

test('voice entry', async ({ app, page, t, captureScreen }) => {
  await app.launch({ scenario: 'subscriber', microphone: 'denied' });
  await openSmartEntry(app, t);
  await app.pressButton(t('smartEntry.voice.record'));
  await captureScreen('voice-denied');
  await app.setSwitches({ microphone: 'silent' });
  await recordSpeech(app, t);
  await captureScreen('voice-silent');
  await app.setSwitches({ microphone: 'granted', api: 'paused' });
  await pressMicrophone(app, t);
  await waitForSpeech(app);
  await captureScreen('voice-recording');
  await page.mouse.move(40, 400, { steps: 4 });
  await captureScreen('voice-cancelling');
  await page.mouse.up();
  await recordSpeech(app, t);
  await captureScreen('voice-transcribing');
});

test('drafts and a summary with extreme content', async ({
  app,
  t,
  captureScreen,
}) => {
  await app.launch({ scenario: 'subscriber', fontScale: 1.3 });
  await openSmartEntry(app, t);
  await captureScreen('smart-entry-large-text');
  await parseText(
    app,
    'Rent of the palace with its stables and orangery 999999999999 a month, salary 9999999999.99',
    t,
  );
  await app.getButton(t('smartEntry.save.action')).waitFor();
  await captureScreen('smart-entry-extreme', { height: 844 });
  await app.pressButton(t('smartEntry.save.action'));
  await openInsights(app, t);
  await app.pressButton(t('insights.generate'));
  await app.getButton(t('insights.regenerate')).waitFor();
  await captureScreen('insights-extreme', { height: 1000 });
});
