import { test } from '@playwright/test';
import { createDemoRep } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureQueryStates, captureScreen } from './capture';

captureQueryStates('insights', { path: '/insights', apiPath: '/insights' });

for (const [name, period, heading] of [
  ['insights-chart', '12 months', 'Referrals by month'],
  ['insights-referrers', '3 months', 'Top referrers'],
]) {
  test(name, async ({ page }) => {
    await openApp(page, '/insights', { rep: await createDemoRep() });
    await page.getByRole('tab', { name: period }).click();
    await getVisibleText(page, heading).evaluate(element =>
      element.scrollIntoView(),
    );
    await captureScreen(page, name);
  });
}
