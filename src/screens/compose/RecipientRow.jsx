import { isFuture } from 'date-fns/isFuture';
import { memo } from 'react';
import Avatar from '../../components/common/Avatar';
import ListRow from '../../components/common/ListRow';
import SelectionMark from '../../components/common/SelectionMark';
import { findSmsFailureReason, formatPhone } from '../../utils/phone';
import { getDisplayName } from '../../utils/recipients';
import { describeReason } from '../../utils/requests';

/** A contact that cannot be asked is labelled but stays selectable: the server decides. */
function RecipientRow({
  contact,
  cooldownEndsAt,
  isSelected,
  onAdd,
  onRemove,
}) {
  const { name, phone } = contact;
  const reason =
    cooldownEndsAt && isFuture(cooldownEndsAt)
      ? 'recently_asked'
      : findSmsFailureReason(phone);

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={
        <Avatar name={name} size={36} tint={reason ? 'gray' : undefined} />
      }
      title={getDisplayName(contact)}
      subtitle={
        describeReason({ reason, cooldownEndsAt }) ??
        (name && formatPhone(phone))
      }
      trailing={<SelectionMark isSelected={isSelected} />}
      onPress={() => (isSelected ? onRemove(contact) : onAdd([contact]))}
    />
  );
}

export default memo(RecipientRow);
