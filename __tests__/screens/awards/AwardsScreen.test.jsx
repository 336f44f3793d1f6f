import { screen } from '@testing-library/react-native';
import {
  buildRecord,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const TOP_RATED = buildRecord('EarnedAwardOutput', {
  code: 'top_rated',
  name: 'Top rated',
  description: 'Get 30 five-star endorsements.',
  metric: 'five_star_count',
  threshold: 30,
  earnedAt: '2024-12-18T10:00:00Z',
});
const FIFTY_ENDORSEMENTS = buildRecord('UpcomingAwardOutput', {
  code: 'endorsements_50',
  name: '50 endorsements',
  metric: 'endorsement_count',
  threshold: 50,
  progress: 43,
});
const WELL_CONNECTED = buildRecord('UpcomingAwardOutput', {
  code: 'well_connected',
  name: 'Well connected',
  metric: 'referral_count',
  threshold: 25,
  progress: 4,
});

const renderWithAwards = (screenName, { earned = [], upcoming = [] }) =>
  renderScreen(screenName, { tables: { '/awards': { earned, upcoming } } });

test('shows an earned award with its date', async () => {
  await renderWithAwards('Awards', { earned: [TOP_RATED] });

  expect(await screen.findByText('18 Dec 2024')).toBeOnTheScreen();
});

test('describes an earned award when it is pressed', async () => {
  await renderWithAwards('Awards', { earned: [TOP_RATED] });

  await pressButton('Top rated, earned on 18 Dec 2024');

  expect(await screen.findByText(TOP_RATED.description)).toBeOnTheScreen();
});

test('shows how many are left for the next award', async () => {
  await renderWithAwards('Awards', { upcoming: [FIFTY_ENDORSEMENTS] });

  expect(await screen.findByText(/7 to go/)).toBeOnTheScreen();
});

test('shows the progress of a later award', async () => {
  await renderWithAwards('Awards', {
    upcoming: [FIFTY_ENDORSEMENTS, WELL_CONNECTED],
  });

  expect(await screen.findByText('4 of 25')).toBeOnTheScreen();
});

test('leads a rep without awards to an endorsement request', async () => {
  const { getRoute } = await renderWithAwards('Awards', {
    upcoming: [FIFTY_ENDORSEMENTS],
  });

  await pressButton('Request endorsement');

  expect(getRoute()).toMatchObject({
    name: 'Compose',
    params: { type: 'endorsement' },
  });
});

test('says so when the directory offers no awards', async () => {
  await renderWithAwards('Awards', {});

  expect(await screen.findByText('No awards on offer yet')).toBeOnTheScreen();
});

test('opens Awards from the strip on Home', async () => {
  const { getRoute } = await renderWithAwards('Home', { earned: [TOP_RATED] });

  await pressButton('Top rated');

  expect(getRoute().name).toBe('Awards');
});

test('shows only the nearest upcoming award on Home', async () => {
  await renderWithAwards('Home', {
    upcoming: [FIFTY_ENDORSEMENTS, WELL_CONNECTED],
  });

  expect(await screen.findByText('Next award · 43 of 50')).toBeOnTheScreen();
  expect(screen.queryByText('Well connected')).not.toBeOnTheScreen();
});
