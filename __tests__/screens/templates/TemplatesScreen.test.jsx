import { screen, userEvent } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const TEMPLATE = buildRecord('TemplateOutput', {
  type: 'endorsement',
  title: 'After a visit',
  body: 'Hi {first_name}: {link}',
});

const openReferralTab = () =>
  userEvent.press(screen.getByRole('tab', { name: 'Referral' }));

beforeEach(() =>
  renderScreen('Templates', { tables: { '/templates': [TEMPLATE] } }),
);

test('lists only the templates of the selected type', async () => {
  await openReferralTab();

  expect(await screen.findByText('No referral templates')).toBeOnTheScreen();
});

test('creates a template of the selected type', async () => {
  await openReferralTab();
  await pressButton('Add template');
  await fillField('Template name', 'Neighbours');
  await fillField('Message', 'Know anyone? {link}');

  await pressButton('Save template');

  expect(await screen.findByText('Neighbours')).toBeOnTheScreen();
});

test("shows the server's error under the message", async () => {
  api.setError('PUT /templates/{template_id}', 422, {
    fieldErrors: { body: 'Add {link}.' },
  });
  await pressButton(/After a visit/);
  await fillField('Message', 'Hello');

  await pressButton('Save template');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add {link}.');
});

test('removes a template after the deletion is confirmed', async () => {
  await pressButton(/After a visit/);
  await pressButton('Delete template');

  await pressButton('Delete');

  expect(await screen.findByText('No endorsement templates')).toBeOnTheScreen();
});
