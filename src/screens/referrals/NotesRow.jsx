import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';

export default function NotesRow({ referral: { id, repNote } }) {
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={NotebookPen} />}
      title={repNote ? 'Your notes' : 'Add notes'}
      subtitle={repNote || 'Only you can see them'}
      onPress={() => navigation.navigate('ReferralNotes', { referralId: id })}
    />
  );
}
