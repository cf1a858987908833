import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { translateToEnglish } from './translations';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a list to which each request to an `/ai` endpoint is added. */
export function recordAiRequests(page: Page) {
  const requests = [];
  page.on('request', request => {
    if (new URL(request.url()).pathname.startsWith('/ai/')) {
      requests.push(request);
    }
  });
  return requests;
}

export async function openSmartEntry(app: AppDriver, t = translateToEnglish) {
  await app.pressButton(t('common.tabs.newEntry'));
  await app.waitForAnimations();
  await app.selectTab(t('smartEntry.modes.smart'));
  await app.waitForAnimations();
}

export async function openInsights(app: AppDriver, t = translateToEnglish) {
  await app.selectTab(t('common.tabs.Analytics'));
  await app.selectTab(t('analytics.insights'));
}

export async function parseText(
  app: AppDriver,
  text: string,
  t = translateToEnglish,
) {
  await app.getField(t('smartEntry.text.label')).fill(text);
  await app.waitForAnimations();
  await app.pressButton(t('smartEntry.parse'));
}

/** Presses the microphone without releasing it. */
export async function pressMicrophone(app: AppDriver, t = translateToEnglish) {
  await app.waitForAnimations();
  await app.getButton(t('smartEntry.voice.record')).hover();
  await app.page.mouse.down();
}

/** Waits until at least one second has been recorded. */
export function waitForSpeech(app: AppDriver) {
  return app.page.getByRole('timer').filter({ hasNotText: '0:00 /' }).waitFor();
}

export async function recordSpeech(app: AppDriver, t = translateToEnglish) {
  await pressMicrophone(app, t);
  await waitForSpeech(app);
  await app.page.mouse.up();
}

export async function expireGracePeriod(app: AppDriver) {
  await app.setSwitches({ billing: 'unavailable' });
  await app.suspendApp(8 * DAY_MS);
}
