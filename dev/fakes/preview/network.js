import { createFakeNetwork } from '../network';

export function createPreviewNetwork({ isOnline = navigator.onLine }) {
  const network = createFakeNetwork({ isOnline });
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}
