import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import OutboxRow from './OutboxRow';

export default function OutboxSection({ entries }) {
  return (
    <>
      <SectionTitle title="Waiting to send" />
      <RowGroup>
        {entries.map(entry => (
          <OutboxRow key={entry.batch.id} {...entry} />
        ))}
      </RowGroup>
    </>
  );
}
