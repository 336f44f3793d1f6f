/* global btoa, TextEncoder */
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

/**
 * Every method opens the system share sheet and resolves to false when the user
 * dismisses it, which only iOS reports. `fileName` includes the extension.
 */
export const share = {
  /** @param {string} message */
  shareText(message) {
    return openShareSheet({ message });
  },

  /** @param {{fileName: string, mimeType: string, text: string}} file Saved as UTF-8. */
  shareFile({ fileName, mimeType, text }) {
    return openShareSheet(
      buildFileOptions(fileName, mimeType, encodeBase64(text)),
    );
  },

  /**
   * Shares a PNG of a mounted view, which needs `collapsable={false}` on Android.
   *
   * @param {import('react').RefObject<import('react-native').View>} viewRef
   * @param {{fileName: string, message?: string}} options
   */
  async shareView(viewRef, { fileName, message }) {
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
    });
    return openShareSheet({
      ...buildFileOptions(fileName, 'image/png', base64),
      message,
    });
  },
};

async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  // The Android module also reports success=false after most completed shares.
  return success || Platform.OS === 'android';
}

function buildFileOptions(fileName, mimeType, base64) {
  return {
    url: `data:${mimeType};base64,${base64}`,
    type: mimeType,
    // The Android module appends the extension of mimeType itself.
    filename:
      Platform.OS === 'android' ? fileName.replace(/\.\w+$/, '') : fileName,
    // The library's FileProvider does not cover its default, the external cache.
    useInternalStorage: true,
  };
}

function encodeBase64(text) {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}
