import { useAdapters } from '../context/AdaptersContext';
import { formatPhone } from '../utils/phone';
import { useToast } from './useToast';

/** Returns `openDialer(phone)`. A device that cannot make calls shows the number instead. */
export function useDialer() {
  const { linking } = useAdapters();
  const showToast = useToast();

  return phone =>
    linking.openDialer(phone).catch(() =>
      showToast(`This device can't make calls. Dial ${formatPhone(phone)}.`, {
        tone: 'error',
      }),
    );
}
