import { screen, waitFor } from '@testing-library/react-native';
import {
  buildRecord,
  pressButton,
  PROFILE,
  renderScreen,
} from '../../support/renderScreen';

const ENDORSEMENT = buildRecord('EndorsementOutput', {
  authorName: 'Meera Iyer',
  rating: 5,
  text: 'Clear quote, no surprises.',
  visible: true,
});

const renderShareEndorsement = endorsement =>
  renderScreen('ShareEndorsement', {
    params: { endorsementId: endorsement.id },
    tables: { '/endorsements': [endorsement] },
  });

test('shows the endorsement with the address of the public page', async () => {
  await renderShareEndorsement(ENDORSEMENT);

  expect(await screen.findByText(ENDORSEMENT.text)).toBeOnTheScreen();
  expect(screen.getByText('saakh.example/reps/priya')).toBeOnTheScreen();
});

test('hands the picture and the public link to the share sheet', async () => {
  const { adapters } = await renderShareEndorsement(ENDORSEMENT);

  await pressButton('Share as a picture');

  await waitFor(() =>
    expect(adapters.share.sharedItems).toEqual([
      {
        fileName: 'saakh-endorsement.png',
        message: `More from my customers: ${PROFILE.publicUrl}`,
      },
    ]),
  );
});

test('offers no picture of a hidden endorsement', async () => {
  await renderShareEndorsement({ ...ENDORSEMENT, visible: false });

  expect(await screen.findByText('Nothing to share here')).toBeOnTheScreen();
  expect(screen.queryByText('Share as a picture')).not.toBeOnTheScreen();
});
