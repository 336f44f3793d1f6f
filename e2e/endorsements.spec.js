import { expect, test } from '@playwright/test';
import { createDemoRep, createRep, sendRequest } from './support/api';
import { getButton, getVisibleText, openApp } from './support/app';
import {
  createEndorsement,
  getPageTitle,
  submitEndorsement,
} from './support/publicPages';

const TEXT = 'Our bill fell to almost nothing.';

test('an endorsement appears in the app and on the public page, and a second submit is refused', async ({
  page,
  context,
}) => {
  const rep = await createRep();
  const link = await sendRequest(rep, 'endorsement');
  const secondTab = await context.newPage();
  await secondTab.goto(link);
  await page.goto(link);

  await submitEndorsement(page, { rating: 5, text: TEXT });

  await page.getByRole('link', { name: "See Priya's page" }).click();
  const article = page.getByRole('article');
  await expect(article).toContainText(TEXT);
  await expect(article.getByLabel('5 out of 5 stars')).toBeVisible();

  await openApp(page, '/endorsements', { rep });
  await expect(getVisibleText(page, TEXT)).toBeVisible();

  await submitEndorsement(secondTab);
  await expect(getPageTitle(secondTab)).toHaveText('Already received');
});

test('endorsing a rep with a connected company leads to both company review links', async ({
  page,
}) => {
  await page.goto(await sendRequest(await createDemoRep(), 'endorsement'));

  await submitEndorsement(page);

  await expect(
    page.getByRole('link', { name: 'Review on the directory' }),
  ).toHaveAttribute(
    'href',
    'https://directory.example/companies/suryoday/review',
  );
  await expect(
    page.getByRole('link', { name: 'Review on the map listing' }),
  ).toHaveAttribute('href', 'https://maps.example/places/suryoday/review');
});

test('an endorsement hidden in the app leaves the public page and its average', async ({
  page,
}) => {
  const rep = await createRep();
  await createEndorsement(rep, { authorName: 'Meera Iyer', rating: 5 });
  await createEndorsement(rep, { authorName: 'Dev Joshi', rating: 2 });
  await openApp(page, '/endorsements', { rep });

  await getButton(page, 'Hide endorsement from Dev Joshi').click();

  await expect(getVisibleText(page, '1 on your page')).toBeVisible();
  await page.goto(rep.profile.publicUrl);
  await expect(page.getByRole('heading', { level: 3 })).toHaveText([
    'Meera Iyer',
  ]);
  await expect(page.getByText('5.0 · 1 endorsement')).toBeVisible();
});
