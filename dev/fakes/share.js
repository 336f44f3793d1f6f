export function createFakeShare({ isShareDismissed = false }) {
  const sharedItems = [];

  async function recordItem(item) {
    sharedItems.push(item);
    return !isShareDismissed;
  }

  return {
    sharedItems,
    shareText(message) {
      return recordItem({ message });
    },
    shareFile({ fileName, mimeType, text }) {
      return recordItem({ fileName, mimeType, text });
    },
    async shareView(viewRef, { fileName, message }) {
      if (!viewRef.current) {
        throw new Error(`viewRef is not mounted for fileName=${fileName}`);
      }
      return recordItem({ fileName, message });
    },
  };
}
