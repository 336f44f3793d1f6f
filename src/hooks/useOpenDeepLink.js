import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { LINKING } from '../routes/linking';

/** Returns `openDeepLink(url)`, for a URL such as saakh://referrals/ID. */
export function useOpenDeepLink() {
  const linkTo = useLinkTo();
  return useCallback(
    url => linkTo(url.replace(LINKING.prefixes[0], '/')),
    [linkTo],
  );
}
