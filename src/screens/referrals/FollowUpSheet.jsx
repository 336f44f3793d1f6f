import { format } from 'date-fns/format';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Sheet from '../../components/common/Sheet';
import { useClearFollowUp, useSetFollowUp } from '../../hooks/useFollowUps';
import { COLORS } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { listFollowUpPresets } from '../../utils/followUps';

export default function FollowUpSheet({ referral, isOpen, onClose }) {
  const setFollowUp = useSetFollowUp(referral.id);
  const clearFollowUp = useClearFollowUp(referral.id);
  const [selectedLabel, setSelectedLabel] = useState(null);

  function selectPreset({ label, date }) {
    setSelectedLabel(label);
    setFollowUp.mutate(date, { onSuccess: onClose });
  }

  return (
    <Sheet isOpen={isOpen} title="When to follow up" onClose={onClose}>
      <RowGroup>
        {listFollowUpPresets().map(preset => {
          const isSaving =
            setFollowUp.isPending && preset.label === selectedLabel;
          return (
            <ListRow
              key={preset.label}
              title={preset.label}
              trailing={
                isSaving ? (
                  <ActivityIndicator aria-label="Saving" color={COLORS.teal} />
                ) : (
                  <AppText
                    variant="detail"
                    color={COLORS.textSecondary}
                    align="right"
                    style={styles.date}
                  >
                    {format(preset.date, 'EEE')} {formatDateTime(preset.date)}
                  </AppText>
                )
              }
              disabled={setFollowUp.isPending}
              onPress={() => selectPreset(preset)}
            />
          );
        })}
      </RowGroup>
      {referral.followUpAt && (
        <Button
          label="Clear follow-up"
          variant="outline"
          isLoading={clearFollowUp.isPending}
          onPress={() => clearFollowUp.mutate(null, { onSuccess: onClose })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  date: { maxWidth: '55%' },
});
