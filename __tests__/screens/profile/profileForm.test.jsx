import { screen, waitFor } from '@testing-library/react-native';
import {
  api,
  fillField,
  pressButton,
  PROFILE,
  renderScreen,
} from '../../support/renderScreen';

const NEW_PROFILE = { ...PROFILE, name: '', title: '', publicUrl: null };

const renderSetup = () =>
  renderScreen('ProfileSetup', { tables: { '/profile': NEW_PROFILE } });

test('opens Home after a new profile is published', async () => {
  api.setResponse('PUT /profile', { body: PROFILE });
  const { getRoute } = await renderSetup();
  await fillField('Your name', PROFILE.name);

  await pressButton('Publish my profile');

  await waitFor(() => expect(getRoute().name).toBe('Home'));
});

test('signs out from the set-up screen', async () => {
  await renderSetup();
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  expect(await screen.findByText('Sign in or get started')).toBeOnTheScreen();
});

test('counts CRLF and an emoji as one character each', async () => {
  await renderScreen('EditProfile');

  await fillField('About you', `${'a'.repeat(498)}\r\n😀`);

  expect(screen.getByText('500/500')).toBeOnTheScreen();
});

test('sends the untouched fields with the edited one', async () => {
  const instagramUrl = 'https://www.instagram.com/sample.rep';
  await renderScreen('EditProfile', {
    tables: { '/profile': { ...PROFILE, instagramUrl } },
  });
  await fillField('Job title', 'Area manager');

  await pressButton('Save profile');

  await screen.findByText('Profile saved');
  expect(api.getRequests('PUT /profile')).toMatchObject([
    { body: { name: PROFILE.name, title: 'Area manager', instagramUrl } },
  ]);
});

test('opens Home after an edit is saved', async () => {
  const { getRoute } = await renderScreen('EditProfile');
  await fillField('Job title', 'Area manager');

  await pressButton('Save profile');

  await waitFor(() => expect(getRoute().name).toBe('Home'));
});

test("shows the server's error beside a link and keeps the input", async () => {
  api.setError('PUT /profile', 422, {
    fieldErrors: { linkedinUrl: 'Enter your LinkedIn profile link.' },
  });
  await renderScreen('EditProfile');
  await fillField('LinkedIn', 'priya');

  await pressButton('Save profile');

  expect(await screen.findByRole('alert')).toHaveTextContent(/LinkedIn/);
  expect(screen.getByLabelText('LinkedIn')).toHaveDisplayValue('priya');
});

test('asks before leaving an edited profile', async () => {
  await renderScreen('EditProfile');
  await fillField('About you', 'Rooftops in Pune.');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
