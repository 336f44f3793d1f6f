import { useState } from 'react';
import { v4 as generateId, v5 as deriveId } from 'uuid';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useOutbox } from '../../hooks/useOutbox';
import { usePayoutSettings } from '../../hooks/usePayoutSettings';
import { useTemplates } from '../../hooks/useTemplates';
import { useToast } from '../../hooks/useToast';
import { findBodyError } from '../../utils/placeholders';
import { MAX_RECIPIENT_COUNT } from '../../utils/recipients';
import { parseRequestType } from '../../utils/requests';

// For a rep who has deleted every template of a type.
const FALLBACK_BODIES = {
  endorsement:
    'Hi {first_name}, could you write a few words about working with me? {link}',
  referral:
    'Hi {first_name}, know anyone I could help? Send them my way: {link}',
};

/**
 * The request being written.
 *
 * @param {{type?: string, name?: string, phone?: string, batchId?: string}} params `phone`
 *   preselects a recipient. `batchId` names a refused batch in the outbox to start from.
 */
export function useComposeDraft(params = {}) {
  const refusedBatch = useOutbox().find(
    ({ batch }) => batch.id === params.batchId,
  )?.batch;
  const [draftId] = useState(() => generateId());
  const [type, setType] = useState(
    refusedBatch?.type ?? parseRequestType(params.type),
  );
  const [recipients, setRecipients] = useState(
    refusedBatch?.recipients ??
      (params.phone ? [{ name: params.name ?? '', phone: params.phone }] : []),
  );
  const [editedBodies, setEditedBodies] = useState({
    [type]: refusedBatch?.body,
  });
  const [editedOffer, setOffer] = useState(refusedBatch?.offer);
  const { hasSms } = useCapabilities();
  const templatesQuery = useTemplates(type);
  const settingsQuery = usePayoutSettings();
  const showToast = useToast();

  const body =
    editedBodies[type] ??
    templatesQuery.data?.[0]?.body ??
    FALLBACK_BODIES[type];
  const isBodyLoading =
    editedBodies[type] === undefined && templatesQuery.isLoading;
  const offer = editedOffer ?? settingsQuery.data;

  function addRecipients(contacts) {
    const additions = contacts
      .filter(
        contact => !recipients.some(({ phone }) => phone === contact.phone),
      )
      .map(({ name, phone }) => ({ name, phone }));
    const selection = [...recipients, ...additions];
    if (selection.length > MAX_RECIPIENT_COUNT) {
      showToast(`You can ask up to ${MAX_RECIPIENT_COUNT} people at a time.`, {
        tone: 'info',
      });
    } else {
      // Without SMS the rep passes on one link, so a new choice replaces the previous one.
      setRecipients(hasSms ? selection : selection.slice(-1));
    }
  }

  function removeRecipient(contact) {
    setRecipients(recipients.filter(({ phone }) => phone !== contact.phone));
  }

  /** @returns {import('../../api/schema').BatchInput} */
  function buildBatch(deliveryChannel) {
    const content = {
      type,
      body,
      recipients,
      deliveryChannel,
      ...(type === 'referral' && offer && { offer }),
    };
    // An unchanged draft keeps its id, so a second tap or a retry creates nothing new.
    return { id: deriveId(JSON.stringify(content), draftId), ...content };
  }

  return {
    type,
    recipients,
    body,
    offer,
    bodyError: findBodyError(body),
    isBodyLoading,
    isReady: recipients.length > 0 && !isBodyLoading,
    hasUnsavedChanges:
      recipients.length > 1 ||
      Object.values(editedBodies).some(Boolean) ||
      editedOffer !== undefined,
    replacedBatchId: params.batchId,
    setType,
    setBody: text => setEditedBodies(bodies => ({ ...bodies, [type]: text })),
    setOffer,
    addRecipients,
    removeRecipient,
    buildBatch,
  };
}
