import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import {
  useCreateCompanyLink,
  useDeleteCompanyLink,
} from '../../hooks/useCompany';
import { useDisclosure } from '../../hooks/useDisclosure';

const REMOVAL_TEXTS = {
  pending: {
    label: 'Cancel request',
    successMessage: 'Request cancelled',
    title: 'Cancel your request?',
    message: 'The company will no longer see it. You can ask again any time.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep waiting',
  },
  connected: {
    label: 'Disconnect',
    successMessage: 'Company disconnected',
    title: 'Disconnect this company?',
    message:
      "Their name leaves your public page, and customers won't be invited to review them. Your endorsements stay. To reconnect, they must confirm you again.",
    confirmLabel: 'Yes, disconnect',
    cancelLabel: 'Stay connected',
  },
};

export function RemoveLinkButton({ link }) {
  const { label, successMessage, ...sheetTexts } = REMOVAL_TEXTS[link.status];
  const deleteLink = useDeleteCompanyLink(successMessage);
  const sheet = useDisclosure();

  return (
    <>
      <Button label={label} variant="outline" onPress={sheet.open} />
      <ConfirmSheet
        {...sheetTexts}
        isOpen={sheet.isOpen}
        isLoading={deleteLink.isPending}
        onConfirm={deleteLink.mutate}
        onClose={sheet.close}
      />
    </>
  );
}

export function RejectedLinkActions({ link }) {
  const createLink = useCreateCompanyLink();
  const deleteLink = useDeleteCompanyLink();

  return (
    <>
      <Button
        label="Ask again"
        isLoading={createLink.isPending}
        onPress={() => createLink.mutate(link.companyId)}
      />
      <Button
        label="Choose another company"
        variant="outline"
        isLoading={deleteLink.isPending}
        onPress={deleteLink.mutate}
      />
    </>
  );
}
