import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Card from '../../components/common/Card';
import SectionTitle from '../../components/common/SectionTitle';
import TextButton from '../../components/common/TextButton';
import Touchable from '../../components/common/Touchable';
import MessageCard from '../../components/message/MessageCard';
import MessageInput from '../../components/message/MessageInput';
import PlaceholderText from '../../components/message/PlaceholderText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { COLORS, SPACING } from '../../theme';
import SaveTemplateSheet from './SaveTemplateSheet';
import TemplateChooserSheet from './TemplateChooserSheet';

export default function MessageSection({ draft }) {
  const { type, body, bodyError, recipients, setBody } = draft;
  const [isEditing, setIsEditing] = useState(Boolean(bodyError));
  const chooserSheet = useDisclosure();
  const saveSheet = useDisclosure();

  function applyTemplate(template) {
    setBody(template.body);
    setIsEditing(false);
    chooserSheet.close();
  }

  return (
    <>
      <SectionTitle
        title="Message"
        action={<TextButton label="Templates" onPress={chooserSheet.open} />}
      />
      {draft.isBodyLoading ? (
        <Card>
          <ActivityIndicator
            aria-label="Loading"
            color={COLORS.teal}
            style={styles.spinner}
          />
        </Card>
      ) : (
        <MessageCard
          body={body}
          recipients={recipients}
          action={
            <TextButton
              label="Save as template"
              isDisabled={Boolean(bodyError)}
              onPress={saveSheet.open}
            />
          }
        >
          {isEditing ? (
            <MessageInput
              autoFocus
              value={body}
              error={bodyError}
              onChangeText={setBody}
            />
          ) : (
            <Touchable
              aria-label={`Edit message: ${body}`}
              onPress={() => setIsEditing(true)}
              style={styles.body}
            >
              <PlaceholderText body={body} />
            </Touchable>
          )}
        </MessageCard>
      )}
      <TemplateChooserSheet
        isOpen={chooserSheet.isOpen}
        type={type}
        currentBody={body}
        onChoose={applyTemplate}
        onClose={chooserSheet.close}
      />
      <SaveTemplateSheet
        isOpen={saveSheet.isOpen}
        type={type}
        body={body}
        onClose={saveSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.xxxl },
  body: { paddingVertical: SPACING.card },
});
