import Avatar from '../../components/common/Avatar';
import Badge from '../../components/common/Badge';
import ListRow from '../../components/common/ListRow';
import { getDisplayName } from '../../utils/recipients';
import { REQUEST_STATUS_BADGES } from '../../utils/requests';

/** The person and the status of a request, or of a batch's recipient. */
export default function RequestRow({ request, ...rowProps }) {
  return (
    <ListRow
      leading={
        <Avatar
          name={request.name}
          tint={request.reason ? 'gray' : undefined}
        />
      }
      title={getDisplayName(request)}
      trailing={<Badge {...REQUEST_STATUS_BADGES[request.status]} />}
      {...rowProps}
    />
  );
}
