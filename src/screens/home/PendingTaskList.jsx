import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import { buildTaskRow, listSetupRows } from './taskRows';

/** @param {{summary: import('../../api/schema').HomeOutput}} props */
export default function PendingTaskList({ summary }) {
  const navigation = useNavigation();
  const rows = [
    ...summary.pendingTasks.map(buildTaskRow),
    ...listSetupRows(summary.setupProgress),
  ];

  return (
    <>
      <SectionTitle title="Next up" />
      <RowGroup>
        {rows.map(({ id, icon, tint, title, subtitle, route }) => (
          <ListRow
            key={id}
            hasChevron
            leading={<IconTile icon={icon} tint={tint} />}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
        {rows.length === 0 && (
          <ListRow
            leading={<IconTile icon={CircleCheck} tint="green" />}
            title="You're all caught up"
            subtitle="Replies, leads and payouts appear here"
          />
        )}
      </RowGroup>
    </>
  );
}
