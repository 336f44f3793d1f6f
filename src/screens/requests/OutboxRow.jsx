import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import TextButton from '../../components/common/TextButton';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { discardBatch } from '../../store/outboxSlice';
import { COLORS, SPACING } from '../../theme';
import { describeRecipients } from '../../utils/recipients';
import { REQUEST_TYPE_LABELS } from '../../utils/requests';

export default function OutboxRow({ batch, refusal }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const discardSheet = useDisclosure();
  const discard = useApiMutation({
    mutationFn: () => dispatch(discardBatch(batch.id)),
    successMessage: 'Request discarded',
  });
  const names = describeRecipients(batch.recipients);
  const discardLabel = refusal ? 'Discard' : 'Cancel';

  return (
    <>
      <ListRow
        leading={<IconTile icon={Clock} tint="amber" />}
        title={`${REQUEST_TYPE_LABELS[batch.type]} request`}
        subtitle={names}
        action={
          <TextButton
            label={discardLabel}
            accessibilityLabel={`${discardLabel} request to ${names}`}
            onPress={discardSheet.open}
          />
        }
      />
      {refusal && (
        <Notice
          icon={CircleAlert}
          tint="red"
          message={refusal}
          action={
            <TextButton
              label="Edit"
              accessibilityLabel={`Edit request to ${names}`}
              color={COLORS.danger}
              onPress={() =>
                navigation.navigate('Compose', { batchId: batch.id })
              }
            />
          }
          style={styles.refusal}
        />
      )}
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        title="Discard this request?"
        message={`Saakh will stop trying to send it to ${names}.`}
        confirmLabel="Discard request"
        cancelLabel="Keep it"
        onConfirm={discard.mutate}
        onClose={discardSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  refusal: { marginHorizontal: SPACING.card, marginBottom: SPACING.card },
});
