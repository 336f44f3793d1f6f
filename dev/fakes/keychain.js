export function createFakeKeychain({ session = null }) {
  let savedSession = session;
  return {
    async readSession() {
      return savedSession;
    },
    async saveSession({ repId, token }) {
      savedSession = { repId, token };
    },
    async clearSession() {
      savedSession = null;
    },
  };
}
