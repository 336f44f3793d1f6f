import { act, screen } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const UPDATE_VISIBILITY = 'PUT /endorsements/{endorsement_id}/visibility';
const ENDORSEMENT = buildRecord('EndorsementOutput', {
  authorName: 'Meera Iyer',
  rating: 4,
  text: 'Clear quote, no surprises.',
  visible: true,
  createdAt: '2025-12-18T10:00:00Z',
});
const SUMMARY = {
  count: 3,
  average: 4.7,
  breakdown: [
    { rating: 5, count: 2 },
    { rating: 4, count: 1 },
  ],
};

const renderEndorsements = (endorsements, summary = SUMMARY) =>
  renderScreen('Endorsements', {
    tables: { '/endorsements': endorsements, '/endorsements/summary': summary },
  });

function storeVisibility({ body }) {
  const endorsement = { ...ENDORSEMENT, ...body };
  api.tables['/endorsements'] = [endorsement];
  return { body: endorsement };
}

test('lists an endorsement with its rating, text and date', async () => {
  await renderEndorsements([ENDORSEMENT]);

  expect(await screen.findByText(ENDORSEMENT.text)).toBeOnTheScreen();
  expect(screen.getByLabelText('4 out of 5 stars')).toBeOnTheScreen();
  expect(screen.getByText('18 Dec 2025')).toBeOnTheScreen();
});

test('shows the average and the count of each rating', async () => {
  await renderEndorsements([ENDORSEMENT]);

  expect(await screen.findByLabelText('4.7 out of 5 stars')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 stars: 2 endorsements')).toBeOnTheScreen();
});

test('explains the missing rating when every endorsement is hidden', async () => {
  const summary = { count: 0, average: null, breakdown: [] };
  await renderEndorsements([{ ...ENDORSEMENT, visible: false }], summary);

  expect(
    await screen.findByText(/All your endorsements are hidden/),
  ).toBeOnTheScreen();
});

test('opens an endorsement request from the empty state', async () => {
  const { getRoute } = await renderEndorsements([]);
  await screen.findByText('No endorsements yet.');

  await pressButton('Request endorsement');

  expect(getRoute()).toMatchObject({
    name: 'Compose',
    params: { type: 'endorsement' },
  });
});

test.each([
  { action: 'Hide', visible: true, expectedBadge: 'Hidden' },
  { action: 'Show', visible: false, expectedBadge: 'Public' },
])(
  'labels an endorsement $expectedBadge after $action',
  async ({ action, visible, expectedBadge }) => {
    api.setResponse(UPDATE_VISIBILITY, storeVisibility);
    await renderEndorsements([{ ...ENDORSEMENT, visible }]);

    await pressButton(`${action} endorsement from Meera Iyer`);

    expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
  },
);

test('reports a failed Hide and keeps the endorsement public', async () => {
  api.setError(UPDATE_VISIBILITY, 503, { message: 'Try again in a minute.' });
  await renderEndorsements([ENDORSEMENT]);

  await pressButton('Hide endorsement from Meera Iyer');

  expect(await screen.findByText('Try again in a minute.')).toBeOnTheScreen();
  expect(screen.getByText('Public')).toBeOnTheScreen();
});

test('disables Hide while offline', async () => {
  const { adapters } = await renderEndorsements([ENDORSEMENT]);
  await screen.findByText('Meera Iyer');

  act(() => adapters.network.setOnline(false));

  expect(screen.getByRole('button', { name: /^Hide/ })).toBeDisabled();
});

test('loads the summary as well as the list on Try again', async () => {
  api.setError('GET /endorsements', 503);
  api.setError('GET /endorsements/summary', 503);
  await renderEndorsements([]);
  await screen.findByText("This didn't load");
  api.setResponse('GET /endorsements', {
    body: { items: [ENDORSEMENT], nextCursor: null },
  });
  api.setResponse('GET /endorsements/summary', { body: SUMMARY });

  await pressButton('Try again');

  expect(await screen.findByText('3 on your page')).toBeOnTheScreen();
});
