import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, PROFILE, renderScreen } from '../../support/renderScreen';

const SUMMARY = { count: 42, average: 5, breakdown: [] };
const MESSAGE = `See what my customers say: ${PROFILE.publicUrl}`;

async function renderRatedProfile() {
  const view = await renderScreen('ShareProfile', {
    tables: { '/endorsements/summary': SUMMARY },
  });
  await screen.findByText('5.0 from 42 endorsements');
  return view;
}

test('copies the public link', async () => {
  const { adapters } = await renderRatedProfile();

  await pressButton('Copy link');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(adapters.clipboard.copiedTexts).toEqual([PROFILE.publicUrl]);
});

test('opens the public page from its link', async () => {
  const { adapters, user } = await renderRatedProfile();

  await user.press(screen.getByRole('link'));

  await waitFor(() =>
    expect(adapters.linking.openedUrls).toEqual([PROFILE.publicUrl]),
  );
});

test('hands the link to the share sheet', async () => {
  const { adapters } = await renderRatedProfile();

  await pressButton('Share link');

  await waitFor(() =>
    expect(adapters.share.sharedItems).toEqual([{ message: MESSAGE }]),
  );
});

test('hands the card to the share sheet as a picture', async () => {
  const { adapters } = await renderRatedProfile();

  await pressButton('Share as a picture');

  await waitFor(() =>
    expect(adapters.share.sharedItems).toEqual([
      { fileName: 'saakh-profile.png', message: MESSAGE },
    ]),
  );
});

test('shares the link offline, without mentioning endorsements that do not exist', async () => {
  const { adapters } = await renderScreen('ShareProfile', { isOnline: false });

  await pressButton('Share link');

  await waitFor(() =>
    expect(adapters.share.sharedItems).toEqual([
      { message: `Here's my profile: ${PROFILE.publicUrl}` },
    ]),
  );
});

test("reports a failed capture in the rep's words", async () => {
  const { adapters } = await renderRatedProfile();
  adapters.share.shareView = () =>
    Promise.reject(new Error('E_UNABLE_TO_SNAPSHOT'));

  await pressButton('Share as a picture');

  expect(
    await screen.findByText("We couldn't share this. Try again."),
  ).toBeOnTheScreen();
});
