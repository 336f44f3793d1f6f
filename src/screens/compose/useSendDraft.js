import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../context/AdaptersContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useCreateSharedRequest } from '../../hooks/useRequests';
import { useToast } from '../../hooks/useToast';
import { discardBatch, enqueueBatch } from '../../store/outboxSlice';
import { describeRecipients, getShortName } from '../../utils/recipients';
import { describeReason } from '../../utils/requests';

const RETURN_HOME = StackActions.popTo('Tabs', { screen: 'Home' });

/** Sends `draft` through a delivery channel, then leaves Compose. A failure keeps the draft. */
export function useSendDraft(draft) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { share } = useAdapters();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const createSharedRequest = useCreateSharedRequest();
  const [exitAction, setExitAction] = useState(null);

  // Leaving from an effect lets the guard for unsaved changes see isSent first.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  async function queueTexts(batch) {
    try {
      await dispatch(enqueueBatch(batch, draft.replacedBatchId));
    } catch (cause) {
      throw new Error(
        "We couldn't save this request on your phone. Try again.",
        { cause },
      );
    }
    showToast(
      isOnline
        ? `Sending to ${describeRecipients(batch.recipients)}…`
        : "Queued. We'll send it when you're back online.",
      { tone: 'info', route: { name: 'Requests' } },
    );
    return RETURN_HOME;
  }

  async function shareLink(batch) {
    const { recipient, request } = await createSharedRequest.mutateAsync(batch);
    if (!request) {
      throw new Error(
        `You asked ${getShortName(recipient)} recently. ${describeReason(recipient)}.`,
      );
    }
    if (draft.replacedBatchId) {
      await dispatch(discardBatch(draft.replacedBatchId));
    }
    const params = { requestId: request.id };
    if (batch.deliveryChannel === 'qr_code') {
      return StackActions.replace('RequestQrCode', params);
    }
    if (await share.shareText(request.body).catch(() => false)) {
      showToast(`Shared with ${getShortName(recipient)}`, {
        route: { name: 'RequestDetail', params },
      });
      return RETURN_HOME;
    }
    // The request exists although nothing was shared, and its screen offers the link again.
    return StackActions.replace('RequestDetail', params);
  }

  const mutation = useApiMutation({
    mutationFn(deliveryChannel) {
      if (draft.bodyError) {
        throw new Error(draft.bodyError);
      }
      const batch = draft.buildBatch(deliveryChannel);
      return deliveryChannel === 'sms' ? queueTexts(batch) : shareLink(batch);
    },
    onSuccess: action => setExitAction(action),
  });

  return {
    sendDraft: mutation.mutate,
    isSending: mutation.isPending,
    isSent: exitAction !== null,
  };
}
