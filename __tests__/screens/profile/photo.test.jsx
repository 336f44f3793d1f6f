import { screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  pressButton,
  PROFILE,
  renderScreen,
} from '../../support/renderScreen';

const UPLOAD_ROUTE = 'PUT /profile/photo';
const PROFILE_WITH_PHOTO = {
  ...PROFILE,
  photoUrl: 'https://saakh.example/photos/1.jpg',
};

const findButton = name => screen.findByRole('button', { name });

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
}

test('shows progress while the photo uploads', async () => {
  api.setResponse(UPLOAD_ROUTE, () => new Promise(() => {}));
  await renderScreen('EditProfile');

  await takePhoto();

  expect(await screen.findByLabelText('Uploading photo')).toBeOnTheScreen();
});

test('keeps unsaved text when a photo is saved', async () => {
  api.setResponse(UPLOAD_ROUTE, { body: PROFILE_WITH_PHOTO });
  await renderScreen('EditProfile');
  await fillField('About you', 'Rooftops');

  await takePhoto();

  await findButton('Change photo');
  expect(screen.getByLabelText('About you')).toHaveDisplayValue('Rooftops');
});

test('uploads nothing when the picker is cancelled', async () => {
  await renderScreen('EditProfile', { photoResult: 'cancelled' });

  await takePhoto();

  await findButton('Add photo');
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test("shows the server's reason for refusing a photo", async () => {
  api.setError(UPLOAD_ROUTE, 413, { message: 'The limit is 5 MB.' });
  await renderScreen('EditProfile');

  await takePhoto();

  expect(await screen.findByText('The limit is 5 MB.')).toBeOnTheScreen();
});

test('offers the phone settings when permission is denied', async () => {
  await renderScreen('EditProfile', { photoResult: 'permission_denied' });

  await takePhoto();

  expect(await findButton('Open settings')).toBeOnTheScreen();
});

test.each([
  ['camera_unavailable', /camera isn't available/],
  ['failed', /couldn't open that photo/],
])('explains the picker error %s', async (photoResult, expected) => {
  await renderScreen('EditProfile', { photoResult });

  await takePhoto();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('offers to add a photo again after its removal', async () => {
  api.setResponse('DELETE /profile/photo', { body: PROFILE });
  await renderScreen('EditProfile', {
    tables: { '/profile': PROFILE_WITH_PHOTO },
  });
  await pressButton('Change photo');

  await pressButton(/Remove photo/);

  expect(await findButton('Add photo')).toBeOnTheScreen();
});
