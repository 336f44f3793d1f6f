import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const HYBRID_OFFER = {
  mode: 'hybrid',
  referralAmount: 50_000,
  saleAmount: 200_000,
};
const TEMPLATES = [
  { type: 'endorsement', title: 'Latest', body: 'Hi {first_name}: {link}' },
  { type: 'endorsement', title: 'Older', body: 'A word, please: {link}' },
  { type: 'referral', title: 'Referral', body: 'Know anyone? {link}' },
].map(template => buildRecord('TemplateOutput', template));
const ANITA = { name: 'Anita Kulkarni', phone: '+919876543210' };

async function renderWithRecipient(type, options) {
  const app = await renderScreen('Compose', {
    params: { type },
    phoneContacts: [{ name: ANITA.name, phoneNumbers: [ANITA.phone] }],
    tables: { '/templates': TEMPLATES, '/payout-settings': HYBRID_OFFER },
    ...options,
  });
  await userEvent.press(await screen.findByRole('checkbox'));
  await screen.findByRole('button', { name: /Edit message/ });
  return app;
}

function setBatchResult(fields) {
  const recipients = [buildRecord('RecipientOutput', { ...ANITA, ...fields })];
  api.setResponse('POST /request-batches', {
    body: buildRecord('BatchOutput', { recipients }),
  });
}

function setSharedRequest() {
  const request = buildRecord('RequestDetailOutput', {
    ...ANITA,
    status: 'shared',
    deliveryChannel: 'share_sheet',
    body: 'Hi Anita: https://saakh.example/form?token=abc',
  });
  api.tables['/requests'] = [request];
  setBatchResult({ status: 'shared', requestId: request.id });
  return request;
}

async function sendDraft() {
  await pressButton('Send to 1 person');
  await screen.findByText('1 sent');
  return api.getRequests('POST /request-batches')[0].body;
}

async function editMessage(text) {
  await pressButton(/Edit message/);
  await fillField('Message', text);
}

function setKeyboardVisibility(isVisible) {
  useKeyboardState.mockImplementation(selector => selector({ isVisible }));
}

beforeEach(() => {
  setBatchResult({ status: 'sent' });
  setKeyboardVisibility(false);
});

test('sends the latest template with one tap after choosing a recipient', async () => {
  await renderWithRecipient('endorsement');

  expect(await sendDraft()).toMatchObject({
    body: 'Hi {first_name}: {link}',
    recipients: [ANITA],
  });
});

test('moves Send from the footer to the header while the keyboard is open', async () => {
  setKeyboardVisibility(true);

  await renderWithRecipient('endorsement');

  expect(screen.getByRole('button', { name: /^Send/ })).toHaveTextContent(
    'Send (1)',
  );
});

test('returns from the expanded picker to the draft on Back', async () => {
  await renderWithRecipient('endorsement');
  await pressButton('Expand contact list');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /Edit message/ }),
  ).toBeOnTheScreen();
});

test('asks before leaving with an edited message', async () => {
  await renderWithRecipient('endorsement');
  await editMessage('My words {link}');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sends the template that the rep chooses', async () => {
  await renderWithRecipient('endorsement');
  await pressButton('Templates');

  await userEvent.press(await screen.findByRole('radio', { name: /Older/ }));

  expect((await sendDraft()).body).toBe('A word, please: {link}');
});

test('keeps an edited message when the type is switched and back', async () => {
  await renderWithRecipient('endorsement');
  await editMessage('My words {link}');

  await userEvent.press(screen.getByRole('tab', { name: 'Referral' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Endorsement' }));

  expect((await sendDraft()).body).toBe('My words {link}');
});

test('does not send a message without its link', async () => {
  await renderWithRecipient('endorsement');
  await editMessage('Hello');

  await pressButton('Send to 1 person');

  await waitFor(() =>
    expect(screen.getAllByText(/Add {link}/)).toHaveLength(2),
  );
  expect(api.getRequests('POST /request-batches')).toEqual([]);
});

test('inserts a placeholder with its button', async () => {
  await renderWithRecipient('endorsement');
  await editMessage('Hello');

  await pressButton('Insert link');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello {link}');
});

test("previews the text with the recipient's first name", async () => {
  await renderWithRecipient('endorsement');

  await pressButton('Preview');

  expect(
    await screen.findByText(/^Hi Anita: https:\/\/saakh.example\/form/),
  ).toBeOnTheScreen();
});

test('saves the edited message as a template', async () => {
  await renderWithRecipient('referral');
  await editMessage('My words {link}');
  await pressButton('Save as template');
  await fillField('Template name', 'Mine');

  await pressButton('Save template');

  await screen.findByText('Template saved');
  expect(api.tables['/templates'][0]).toMatchObject({
    type: 'referral',
    title: 'Mine',
    body: 'My words {link}',
  });
});

test('sends a referral request with the offer on screen', async () => {
  await renderWithRecipient('referral');
  await screen.findByText('₹500 now + ₹2,000 on sale');

  expect((await sendDraft()).offer).toEqual(HYBRID_OFFER);
});

test('applies an edited offer to this request only', async () => {
  await renderWithRecipient('referral');
  await pressButton('Edit offer');
  await fillField('Amount for a sale', 'Rs. 3,000/-');

  await pressButton('Use this offer');

  await screen.findByText('₹500 now + ₹3,000 on sale');
  expect((await sendDraft()).offer.saleAmount).toBe(300_000);
  expect(api.tables['/payout-settings']).toEqual(HYBRID_OFFER);
});

test.each([
  ['100001', 'Enter an amount from ₹0 to ₹1,00,000.'],
  ['499.50', 'Enter whole rupees, without paise.'],
  ['0', 'To pay for both the referral and the sale, enter more than ₹0.'],
])('refuses %s as the amount of a hybrid offer', async (amount, expected) => {
  await renderWithRecipient('referral');
  await pressButton('Edit offer');
  await fillField('Amount for a sale', amount);

  await pressButton('Use this offer');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('hands the text to the share sheet when the server has no SMS', async () => {
  api.tables['/capabilities'].hasSms = false;
  const request = setSharedRequest();
  const { adapters } = await renderWithRecipient('endorsement');
  await screen.findByText(/Saakh can't send texts yet/);

  await pressButton('Send it myself');

  await screen.findByText('Shared with Anita');
  expect(adapters.share.sharedItems).toEqual([{ message: request.body }]);
});

test('offers the link again after the share sheet is dismissed', async () => {
  setSharedRequest();
  await renderWithRecipient('endorsement', { isShareDismissed: true });

  await pressButton('Send it myself');

  expect(
    await screen.findByRole('button', { name: 'Show QR code' }),
  ).toBeOnTheScreen();
});

test('explains why a recently asked person gets no QR code', async () => {
  setBatchResult({
    status: 'skipped',
    reason: 'recently_asked',
    cooldownEndsAt: '2099-01-14T06:00:00Z',
  });
  await renderWithRecipient('endorsement');

  await pressButton('In person');

  expect(
    await screen.findByText(
      'You asked Anita recently. You can ask again on 14 Jan 2099.',
    ),
  ).toBeOnTheScreen();
});
