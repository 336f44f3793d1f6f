import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useProfile } from '../../hooks/useProfile';
import { COLORS, SPACING } from '../../theme';
import { fillPlaceholders } from '../../utils/placeholders';
import { countSmsSegments } from '../../utils/smsSegments';
import { formatCount } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import TextButton from '../common/TextButton';
import MessagePreviewSheet from './MessagePreviewSheet';

const SAMPLE_RECIPIENTS = [{ name: 'Anita' }];
// As long as a real token, which exists only once the request is sent.
const SAMPLE_FORM_PATH = '/form?token=TheirOwnCodeGoesInHere';
const PROFILE_PATH = /\/reps\/[^/]+$/;

function describeSegmentCounts(texts) {
  const counts = texts.map(countSmsSegments);
  const minCount = Math.min(...counts);
  const maxCount = Math.max(...counts);
  return minCount === maxCount
    ? formatCount(maxCount, 'text')
    : `${minCount}–${maxCount} texts`;
}

/** Frames the editor of `body`, with its SMS segment count and a preview for `recipients`. */
export default function MessageCard({
  body,
  recipients = [],
  action,
  children,
}) {
  const { publicUrl } = useProfile().data;
  const previewSheet = useDisclosure();
  const sampleLink = publicUrl.replace(PROFILE_PATH, SAMPLE_FORM_PATH);
  const texts = (recipients.length > 0 ? recipients : SAMPLE_RECIPIENTS).map(
    ({ name }) => fillPlaceholders(body, name, sampleLink),
  );

  return (
    <Card style={styles.card}>
      {children}
      <Divider />
      <View style={styles.footer}>
        <View style={styles.summary}>
          <AppText variant="detail" color={COLORS.textSecondary}>
            {describeSegmentCounts(texts)} each ·
          </AppText>
          <TextButton label="Preview" onPress={previewSheet.open} />
        </View>
        {action}
      </View>
      <MessagePreviewSheet
        isOpen={previewSheet.isOpen}
        text={texts[0]}
        onClose={previewSheet.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
