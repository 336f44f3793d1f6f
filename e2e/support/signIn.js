import { readSignInCode } from './api';
import { getButton, getField } from './app';

/** Goes from the sign-in screen through code entry. */
export async function signInWithCode(page, email) {
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send me a code').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(await readSignInCode(email));
}

/** Gives the page a built-in authenticator that approves every passkey prompt. */
export async function addVirtualAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
