const SESSION_KEY = 'preview.session';
const INITIAL_TOKEN_KEY = 'preview.initialToken';

export function createPreviewKeychain({ session }) {
  // A reload passes the same options again, which must not undo a sign-out.
  if (session && session.token !== localStorage.getItem(INITIAL_TOKEN_KEY)) {
    localStorage.setItem(INITIAL_TOKEN_KEY, session.token);
    localStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }
  return {
    async readSession() {
      return JSON.parse(localStorage.getItem(SESSION_KEY));
    },
    async saveSession({ repId, token }) {
      localStorage.setItem(SESSION_KEY, JSON.stringify({ repId, token }));
    },
    async clearSession() {
      localStorage.removeItem(SESSION_KEY);
    },
  };
}
