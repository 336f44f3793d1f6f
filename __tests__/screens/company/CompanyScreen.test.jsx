import { screen } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const SURYODAY = { id: 'suryoday', name: 'Suryoday', city: 'Pune' };
const DIRECTORY_ERROR = {
  code: 'directory_unavailable',
  message: "The company directory isn't answering right now.",
};

function storeLink(status) {
  api.tables['/company-link'] = buildRecord('CompanyLinkOutput', {
    companyId: SURYODAY.id,
    companyName: SURYODAY.name,
    status,
  });
  return { body: api.tables['/company-link'] };
}

beforeEach(() => {
  api.tables['/companies'] = [SURYODAY];
  api.setResponse('POST /company-link', () => storeLink('pending'));
  api.setResponse('POST /company-link/refresh', () => ({
    body: api.tables['/company-link'],
  }));
});

test('searches the directory for the typed text', async () => {
  api.setResponse('GET /companies', ({ query }) => ({
    body: { items: query.q === 'sury' ? [SURYODAY] : [] },
  }));
  await renderScreen('Company');

  await fillField('Search for your company', ' sury ');

  expect(await screen.findByText('Suryoday')).toBeOnTheScreen();
});

test('shows No results for a search without a match', async () => {
  await renderScreen('Company', { tables: { '/companies': [] } });

  await fillField('Search for your company', 'unknown');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('explains a search that the directory refused', async () => {
  api.setError('GET /companies', 503, DIRECTORY_ERROR);

  await renderScreen('Company');

  expect(await screen.findByText(DIRECTORY_ERROR.message)).toBeOnTheScreen();
});

test('requests a link to the chosen company', async () => {
  await renderScreen('Company');
  await pressButton(/Suryoday/);

  await pressButton('Send request');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(api.getRequests('POST /company-link')).toMatchObject([
    { body: { companyId: 'suryoday' } },
  ]);
});

test('keeps the last status while the directory is unavailable', async () => {
  storeLink('pending');
  api.setError('POST /company-link/refresh', 503, DIRECTORY_ERROR);

  await renderScreen('Company');

  expect(await screen.findByText(/last status we have/)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('shows the new status on Try again after an outage', async () => {
  storeLink('pending');
  api.setError('POST /company-link/refresh', 503, DIRECTORY_ERROR);
  await renderScreen('Company');
  await screen.findByText(/last status we have/);
  api.setResponse('POST /company-link/refresh', () => storeLink('connected'));

  await pressButton('Try again');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test.each([
  ['connected', 'Disconnect', 'Yes, disconnect'],
  ['pending', 'Cancel request', 'Yes, cancel it'],
])(
  'returns to the search after a %s link is removed',
  async (status, buttonLabel, confirmLabel) => {
    storeLink(status);
    await renderScreen('Company');
    await pressButton(buttonLabel);

    await pressButton(confirmLabel);

    expect(
      await screen.findByLabelText('Search for your company'),
    ).toBeOnTheScreen();
  },
);

test('can ask again after a rejection', async () => {
  storeLink('rejected');
  await renderScreen('Company');

  await pressButton('Ask again');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('can choose another company after a rejection', async () => {
  storeLink('rejected');
  await renderScreen('Company');

  await pressButton('Choose another company');

  expect(
    await screen.findByLabelText('Search for your company'),
  ).toBeOnTheScreen();
});

test('says so when no directory is configured', async () => {
  api.tables['/capabilities'].hasDirectory = false;

  await renderScreen('Company');

  expect(await screen.findByText('No company directory yet')).toBeOnTheScreen();
});
