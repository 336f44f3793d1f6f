import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';
import { createRep } from './support/api';
import { getButton, openApp } from './support/app';
import { createEndorsement } from './support/publicPages';
import { scanQrCode } from './support/qrCode';

const PROFILE = {
  name: 'Priya Deshmukh',
  title: 'Solar consultant',
  bio: 'I help Pune families go solar.',
  instagramUrl: '@priya.solar',
  facebookUrl: 'facebook.com/priya.solar',
  linkedinUrl: 'in.linkedin.com/in/priya-solar',
};

async function uploadPhoto(rep) {
  const form = new FormData();
  const png = PNG.sync.write(new PNG({ width: 400, height: 400 }));
  form.append('photo', new Blob([png]), 'photo.png');
  await rep.api.put('/profile/photo', form);
}

const listSharedItems = page =>
  page.evaluate(() => window.adapters.share.sharedItems);

test('the scanned QR code opens a public page with the photo, bio and social links', async ({
  page,
}) => {
  const rep = await createRep({ profile: PROFILE });
  await uploadPhoto(rep);
  await openApp(page, '/share-profile', { rep });
  await page.getByRole('img', { name: 'QR code' }).waitFor();

  await page.goto(await scanQrCode(page));

  const photo = page.getByRole('img', { name: 'Photo of Priya Deshmukh' });
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.getByText(PROFILE.bio)).toBeVisible();
  for (const network of ['instagram', 'facebook', 'linkedin']) {
    await expect(page.getByRole('link', { name: network })).toHaveAttribute(
      'href',
      rep.profile[`${network}Url`],
    );
  }
});

test('the profile card is shared as a picture with its link', async ({
  page,
}) => {
  const rep = await createRep();
  await openApp(page, '/share-profile', { rep });

  await getButton(page, 'Share as a picture').click();

  await expect
    .poll(() => listSharedItems(page))
    .toEqual([
      {
        fileName: 'saakh-profile.png',
        message: expect.stringContaining(rep.profile.publicUrl),
      },
    ]);
});

test('an endorsement is shared as a picture from the list', async ({
  page,
}) => {
  const rep = await createRep();
  await createEndorsement(rep, { authorName: 'Meera Iyer' });
  await openApp(page, '/endorsements', { rep });

  await getButton(page, 'Share endorsement from Meera Iyer').click();
  await getButton(page, 'Share as a picture').click();

  await expect
    .poll(() => listSharedItems(page))
    .toMatchObject([{ fileName: 'saakh-endorsement.png' }]);
});
