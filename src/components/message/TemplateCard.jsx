import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import PlaceholderText from './PlaceholderText';

export default function TemplateCard({ template, trailing, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{template.title}</AppText>
        <PlaceholderText
          body={template.body}
          color={COLORS.textSecondary}
          numberOfLines={4}
        />
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs },
});
