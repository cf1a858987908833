import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/i18n/createI18n';
import { test as appTest, expect } from './test';

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/** Missing labels and low contrast on the current screen. */
export async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

interface ScreenshotFixtures {
  /** Translates into the project's language. */
  t: TFunction;
  /** Saves `screenshots/<variant>/<name>.png` and checks accessibility. `height` shows more of a long screen. */
  captureScreen(name: string, options?: { height: number }): Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  t: ({ locale }, runTest) =>
    runTest(
      createI18n(
        locale.slice(0, 2),
        locale === 'de-DE' ? '1.234,56' : '1,234.56',
      ).t,
    ),
  captureScreen: ({ app, page, viewport }, runTest, { project }) =>
    runTest(async (name, options) => {
      await page.setViewportSize({ ...viewport, ...options });
      await app.waitForAnimations();
      await page.screenshot({
        path: `${project.name.replace('-', '/')}/${name}.png`,
      });
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
      await page.setViewportSize(viewport);
    }),
});

export { expect };
