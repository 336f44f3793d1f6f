import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import { useUpdateReferralStatus } from '../../hooks/useReferrals';
import { SPACING } from '../../theme';
import SaleNotice from './SaleNotice';

export default function StatusActions({ referral }) {
  const updateStatus = useUpdateReferralStatus(referral.id);
  const reopenedStatus = referral.contactedAt ? 'contacted' : 'new';

  function getButtonProps(status) {
    const isLoading =
      updateStatus.isPending && updateStatus.variables === status;
    return {
      isCompact: true,
      isLoading,
      isDisabled: updateStatus.isPending && !isLoading,
      onPress: () => updateStatus.mutate(status),
    };
  }

  if (referral.status === 'sold') {
    return (
      <SaleNotice
        referral={referral}
        isUndoing={updateStatus.isPending}
        onUndo={() => updateStatus.mutate(reopenedStatus)}
      />
    );
  }
  if (referral.status === 'lost') {
    return (
      <Button
        label="Reopen"
        icon={RotateCcw}
        variant="outline"
        {...getButtonProps(reopenedStatus)}
      />
    );
  }
  return (
    <>
      <View style={styles.row}>
        <Button
          label="Mark sold"
          variant="success"
          style={styles.rowButton}
          {...getButtonProps('sold')}
        />
        <Button
          label="Mark lost"
          variant="outline"
          style={styles.rowButton}
          {...getButtonProps('lost')}
        />
      </View>
      {referral.status === 'new' && (
        <Button
          label="Mark contacted"
          variant="outline"
          {...getButtonProps('contacted')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  rowButton: { flex: 1 },
});
