import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { createRep, sendRequest } from './support/api';
import { getField } from './support/app';
import {
  createEndorsement,
  getPageTitle,
  PUBLIC_PAGES,
  submitEndorsement,
} from './support/publicPages';

const MAX_TRANSFER_BYTES = 30_000;

async function disableCache(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.setCacheDisabled', { cacheDisabled: true });
}

/** Sums the headers and bodies that the current page loaded, apart from photos and fonts. */
function measureTransferBytes(page) {
  return page.evaluate(() =>
    ['navigation', 'resource']
      .flatMap(type => performance.getEntriesByType(type))
      .filter(({ name }) => !/\.(jpg|woff2)$/.test(name))
      .reduce((sum, { transferSize }) => sum + transferSize, 0),
  );
}

async function getRequestStatus(rep) {
  const { items } = await rep.api.get('/requests');
  return items[0].status;
}

for (const { name, title, openPage } of PUBLIC_PAGES) {
  test(`the ${name} page passes the audit of axe, content policy and size`, async ({
    page,
  }) => {
    await disableCache(page);
    await openPage(page);
    await expect(getPageTitle(page)).toHaveText(title);
    await page.waitForLoadState();

    const messages = (await page.consoleMessages()).map(message =>
      message.text(),
    );
    expect
      .soft(messages.filter(text => /Content.Security.Policy/.test(text)))
      .toEqual([]);
    expect
      .soft(await measureTransferBytes(page))
      .toBeLessThan(MAX_TRANSFER_BYTES);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  for (const { name, title, openPage } of PUBLIC_PAGES) {
    test(`the ${name} page shows "${title}"`, async ({ page }) => {
      await openPage(page);

      await expect(getPageTitle(page)).toHaveText(title);
    });
  }
});

test('a link preview leaves the status unchanged and the token usable', async ({
  page,
}) => {
  const rep = await createRep();
  const link = await sendRequest(rep, 'endorsement');

  await page.goto(link, { waitUntil: 'networkidle' });

  await expect.poll(() => getRequestStatus(rep)).toBe('sent');
  await page.reload();
  await submitEndorsement(page);
  await expect(getPageTitle(page)).toHaveText('Thank you, Farhan');
});

test('the first interaction with a form marks its request opened', async ({
  page,
}) => {
  const rep = await createRep();
  await page.goto(await sendRequest(rep, 'endorsement'));

  await getField(page, 'Your name').click();

  await expect.poll(() => getRequestStatus(rep)).toBe('opened');
});

test('a form ignores a second submit while the first is pending', async ({
  page,
}) => {
  await page.goto(await sendRequest(await createRep(), 'referral'));
  const dispatchSubmit = () =>
    page
      .locator('form')
      .evaluate(form =>
        form.dispatchEvent(new Event('submit', { cancelable: true })),
      );

  const areAccepted = [await dispatchSubmit(), await dispatchSubmit()];

  expect(areAccepted).toEqual([true, false]);
});

test('markup in names is literal text on the public page', async ({ page }) => {
  const rep = await createRep({
    profile: { name: '<b>Asha</b>', title: '', bio: '' },
  });
  await createEndorsement(rep, { authorName: '=1+1 {link}' });

  await page.goto(rep.profile.publicUrl);

  await expect(getPageTitle(page)).toHaveText('<b>Asha</b>');
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(
    '=1+1 {link}',
  );
});
