import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { LINKING } from '../../src/routes/linking';
import { STACK_SCREENS } from '../../src/routes/stackScreens';
import { api, buildRecord, renderScreen } from '../support/renderScreen';

const SCREEN_NAMES = Object.keys({
  ...LINKING.config.screens.Tabs.screens,
  ...STACK_SCREENS,
});
const ID = randomUUID();
const PARAMS_BY_SCREEN = {
  BatchResults: { batchId: ID },
  Conversation: { referralId: ID },
  PayoutDetail: { payoutId: ID },
  ReferralDetail: { referralId: ID },
  ReferralNotes: { referralId: ID },
  RequestDetail: { requestId: ID },
  RequestQrCode: { requestId: ID },
  ShareEndorsement: { endorsementId: ID },
};

test.each(SCREEN_NAMES)(
  '%s loads without an error or a console warning',
  async name => {
    api.tables[`/requests/${ID}`] = buildRecord('RequestDetailOutput', {
      link: 'https://saakh.example/form?token=abc',
    });

    const { getRoute } = await renderScreen(name, {
      params: PARAMS_BY_SCREEN[name],
    });

    await waitFor(() =>
      expect(screen.queryAllByLabelText('Loading')).toHaveLength(0),
    );
    expect(getRoute().name).toBe(name);
    expect(screen.queryByText("This didn't load")).not.toBeOnTheScreen();
  },
);
