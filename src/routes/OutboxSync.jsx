import { useCapabilities } from '../hooks/useCapabilities';
import { useContacts } from '../hooks/useContacts';
import { useOutboxSync } from '../hooks/useOutbox';
import { usePayoutSettings } from '../hooks/usePayoutSettings';
import { useTemplates } from '../hooks/useTemplates';

/** Sends the outbox, and keeps the data of Compose cached, so that it opens offline. */
export default function OutboxSync() {
  useOutboxSync();
  useCapabilities();
  useContacts();
  usePayoutSettings();
  useTemplates();
  return null;
}
