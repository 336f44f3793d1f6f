import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SIZES } from '../../src/theme';
import { createDemoRep, createRep } from '../support/api';
import { getVisibleText, openApp, setOnline } from '../support/app';
import { API_URL } from '../support/servers';

const CONTROL_SELECTOR =
  '[role=button], [role=tab], [role=checkbox], [role=radio]';
const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 20 } },
];
// Sheets and safe areas follow a resize with an animation that exposes no completion signal.
const INSET_ANIMATION_MS = 300;
const RESIZE_ANIMATION_MS = 700;

async function checkAccessibility(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch, so its scroll views need no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
}

async function checkTouchTargets(page, name) {
  const smallControls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minimumSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
          )
          .map(control => control.ariaLabel ?? control.textContent),
      SIZES.touchTarget,
    );
  expect.soft(smallControls, `small touch targets in ${name}`).toEqual([]);
}

/** Saves screenshots/WIDTH/NAME.png for each device, and checks the screen's accessibility. */
export async function captureScreen(page, name) {
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of DEVICES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(INSET_ANIMATION_MS);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RESIZE_ANIMATION_MS);
    await page.screenshot({
      path: `screenshots/${viewport.width}/${name}.png`,
    });
  }
  await checkAccessibility(page, name);
  await checkTouchTargets(page, name);
}

export async function waitForContent(page) {
  await page.getByRole('button').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
}

/** Declares captures of the screen at `path` in each state of its query of `apiPath`. */
export function captureQueryStates(name, { path, apiPath }) {
  const isQueryUrl = url => url.origin === API_URL && url.pathname === apiPath;

  test(`${name} with data, online and offline`, async ({ page }) => {
    await openApp(page, path, { rep: await createDemoRep() });
    await waitForContent(page);
    await captureScreen(page, name);
    await setOnline(page, false);
    await captureScreen(page, `${name}-offline`);
  });

  test(`${name} for a new rep`, async ({ page }) => {
    await openApp(page, path, { rep: await createRep() });
    await waitForContent(page);
    await captureScreen(page, `${name}-empty`);
  });

  test(`${name} while loading`, async ({ page }) => {
    await page.route(isQueryUrl, () => {});
    await openApp(page, path, { rep: await createRep() });
    await page.getByRole('button').first().waitFor();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} after a server error`, async ({ page }) => {
    await page.route(isQueryUrl, route => route.fulfill({ status: 500 }));
    await openApp(page, path, { rep: await createRep() });
    await getVisibleText(page, "This didn't load").waitFor();
    await captureScreen(page, `${name}-error`);
  });
}
