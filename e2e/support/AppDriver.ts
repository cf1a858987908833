import { expect, type Locator, type Page } from '@playwright/test';
import type { Switches } from '../../dev/preview/switches';

interface LaunchOptions extends Partial<Switches> {
  /** A file name in dev/preview/scenarios; a fresh install by default. */
  scenario?: string;
  now?: string;
  /** Starts with a sandbox subscription. */
  premium?: boolean;
  fontScale?: number;
}

/** Operates the preview as a user, and its simulated phone as the world around that user. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launch(options: LaunchOptions = {}) {
    const parameters = new URLSearchParams({
      now: '2026-12-25T10:00:00Z',
      ...options,
    });
    await this.page.goto(`/?${parameters}`);
    await this.page
      .getByRole('main')
      .getByRole('button')
      .first()
      .waitFor({ timeout: 60_000 });
  }

  /** Text that a user can see now: not on a screen or sheet that another one covers. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(
        this.page.locator(':visible:not([aria-hidden="true"] *, [inert] *)'),
      );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  selectTab(name: string | RegExp) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  selectOption(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Completes an open date picker. */
  async pickDate(date: string) {
    await this.waitForAnimations();
    await this.page.getByLabel('Calendar date').last().fill(date);
    await this.page.getByRole('dialog').getByRole('button').last().click();
  }

  /** Completes an open currency picker. */
  async pickCurrency(currency: string) {
    await this.waitForAnimations();
    await this.page.getByRole('dialog').getByRole('textbox').fill(currency);
    await this.selectOption(new RegExp(`${currency}$`));
  }

  setSwitches(changes: Partial<Switches>) {
    return this.page.evaluate(
      values => window.preview.setSwitches(values),
      changes,
    );
  }

  suspendApp(durationMs: number) {
    return this.page.evaluate(
      value => window.preview.suspendApp(value),
      durationMs,
    );
  }

  pressBack() {
    return this.page.evaluate(() => window.preview.pressBack());
  }

  /** Waits until no sheet or dialog is moving, fading or about to be removed. */
  async waitForAnimations() {
    const readOverlays = () =>
      this.page
        .locator('[aria-modal], [role="status"]')
        .evaluateAll(elements =>
          JSON.stringify(
            elements.map(element => [
              element.getBoundingClientRect(),
              getComputedStyle(element).opacity,
            ]),
          ),
        );
    await expect(async () => {
      const previousOverlays = await readOverlays();
      await this.page.waitForTimeout(200);
      expect(await readOverlays()).toBe(previousOverlays);
    }).toPass({ intervals: [0] });
  }
}
