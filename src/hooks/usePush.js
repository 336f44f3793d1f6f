import { useNavigation } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { invalidateEventQueries } from '../api/eventQueries';
import { useAdapters } from '../context/AdaptersContext';
import { useIsOnline } from './useConnectivity';
import { useOpenDeepLink } from './useOpenDeepLink';

/** Refetches the queries that each server event affects. */
export function useLiveUpdates() {
  const { pushService } = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      pushService.onMessage(event =>
        invalidateEventQueries(queryClient, event),
      ),
    [pushService, queryClient],
  );

  useEffect(() => {
    if (isOnline) {
      return pushService.register();
    }
  }, [pushService, isOnline]);
}

function isReplyInVisibleThread(event, stackState) {
  const { name, params } = stackState.routes[stackState.index];
  return (
    event.type === 'message.received' &&
    focusManager.isFocused() &&
    name === 'Conversation' &&
    params.referralId === event.referralId
  );
}

/**
 * Shows events as notifications, and opens the screen of a pressed one. Call it from a screen
 * of the signed-in stack, so that the press that launched the app finds that stack mounted.
 */
export function usePushNotifications() {
  const { notifications, pushService } = useAdapters();
  const navigation = useNavigation();
  const openDeepLink = useOpenDeepLink();

  useEffect(() => {
    notifications.requestPermission();
  }, [notifications]);

  useEffect(
    () =>
      pushService.onMessage(event => {
        if (!event.notification) {
          return;
        }
        const { id, title, body, url } = event.notification;
        if (isReplyInVisibleThread(event, navigation.getState())) {
          AccessibilityInfo.announceForAccessibility(`${title}: ${body}`);
        } else {
          notifications.showNotification({ id, title, body, data: { url } });
        }
      }),
    [navigation, notifications, pushService],
  );

  useEffect(
    () => pushService.onOpen(({ url }) => openDeepLink(url)),
    [openDeepLink, pushService],
  );
}
