export function createFakeLinking() {
  const openedUrls = [];
  return {
    openedUrls,
    async openDialer(phone) {
      openedUrls.push(`tel:${phone}`);
    },
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSettings() {
      openedUrls.push('app-settings:');
    },
  };
}
