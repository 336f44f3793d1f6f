import { StyleSheet } from 'react-native';
import Button from '../../components/common/Button';
import FormField from '../../components/common/FormField';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import UnsavedChangesGuard from '../../components/common/UnsavedChangesGuard';
import { useApiForm } from '../../hooks/useApiForm';
import { useReferral, useUpdateRepNote } from '../../hooks/useReferrals';

const MAX_REP_NOTE_LENGTH = 2000;

export default function ReferralNotesScreen({ navigation, route }) {
  const { referralId } = route.params;
  const referralQuery = useReferral(referralId);
  const updateRepNote = useUpdateRepNote(referralId);
  const form = useApiForm({
    values: { repNote: referralQuery.data?.repNote ?? '' },
    async onSubmit({ repNote }) {
      await updateRepNote.mutateAsync(repNote);
      navigation.goBack();
    },
  });

  return (
    <Screen
      title="Your notes"
      footer={
        referralQuery.data && (
          <Button
            label="Save notes"
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      <QueryView query={referralQuery} skeleton="panel">
        {referral => (
          <ScrollContent>
            <FormField
              multiline
              autoFocus={referral.repNote === ''}
              form={form}
              name="repNote"
              label={`About ${referral.leadName}`}
              placeholder="What they need, what you quoted, what comes next"
              hint="The lead and the referrer never see these."
              characterLimit={MAX_REP_NOTE_LENGTH}
              style={styles.input}
            />
          </ScrollContent>
        )}
      </QueryView>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 200 },
});
