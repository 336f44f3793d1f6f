import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { QUERY_KEYS } from '../api/queryKeys';
import { useAdapters } from '../context/AdaptersContext';
import {
  listUpcomingFollowUps,
  updateFollowUp,
} from '../services/referralService';
import { isFollowUpDue } from '../utils/followUps';
import { useApiMutation } from './useApiMutation';
import { useToast } from './useToast';

// notifee schedules at most 50 notifications on Android, and 64 on iOS.
const MAX_SCHEDULED_COUNT = 50;
const NOTIFICATION_ID_PREFIX = 'follow-up:';

const invalidatedKeys = [QUERY_KEYS.referrals, QUERY_KEYS.home];

export function useSetFollowUp(referralId) {
  const { notifications } = useAdapters();
  const showToast = useToast();

  return useApiMutation({
    async mutationFn(followUpAt) {
      // Saving starts the scheduling, which iOS refuses until permission is granted.
      const hasPermission = await notifications.requestPermission();
      await updateFollowUp(referralId, followUpAt);
      return { hasPermission };
    },
    onSuccess({ hasPermission }) {
      if (hasPermission) {
        showToast('Follow-up set');
      } else {
        showToast('Follow-up set. Turn on notifications to get a reminder.', {
          tone: 'info',
        });
      }
    },
    invalidatedKeys,
  });
}

export function useClearFollowUp(referralId) {
  return useApiMutation({
    mutationFn: () => updateFollowUp(referralId, null),
    invalidatedKeys,
    successMessage: 'Follow-up cleared',
  });
}

/** @param {import('../api/schema').FollowUpOutput} followUp */
function buildNotification({ referralId, leadName, referrerName, followUpAt }) {
  return {
    id: NOTIFICATION_ID_PREFIX + referralId,
    title: `Follow up with ${leadName}`,
    body: `Referred by ${referrerName}`,
    date: new Date(followUpAt),
    data: { url: `saakh://referrals/${referralId}` },
  };
}

async function replaceScheduledNotifications(notifications, followUps) {
  const scheduledIds = await notifications.getScheduledNotificationIds();
  await Promise.all(
    scheduledIds
      .filter(id => id.startsWith(NOTIFICATION_ID_PREFIX))
      .map(id => notifications.cancelNotification(id)),
  );
  // A list restored from the cache can hold times that have passed.
  await Promise.all(
    followUps
      .filter(({ followUpAt }) => !isFollowUpDue(followUpAt))
      .map(followUp =>
        notifications.scheduleNotification(buildNotification(followUp)),
      ),
  );
}

/**
 * Mirrors the server's upcoming follow-ups as scheduled notifications, so that they return
 * after a sign-in and stop when a referral closes. Next up lists a due follow-up regardless.
 */
export function useFollowUpNotifications() {
  const { notifications } = useAdapters();
  const { data: page } = useQuery({
    queryKey: [...QUERY_KEYS.referrals, 'followUps'],
    queryFn: () => listUpcomingFollowUps(MAX_SCHEDULED_COUNT),
  });
  const { mutate: scheduleFollowUps } = useMutation({
    mutationFn: followUps =>
      replaceScheduledNotifications(notifications, followUps),
    // Mutations of one scope run in order, so an older list cannot overwrite a newer one.
    scope: { id: 'followUpNotifications' },
  });

  useEffect(() => {
    if (page) {
      scheduleFollowUps(page.items);
    }
  }, [page, scheduleFollowUps]);
}
