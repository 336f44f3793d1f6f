import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import IconTile from '../../components/common/IconTile';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import { COLORS, SPACING } from '../../theme';
import { PRIVACY_SECTIONS } from './privacySections';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollContent>
        {PRIVACY_SECTIONS.map(({ icon, tint, title, paragraphs }) => (
          <Card key={title} style={styles.card}>
            <View style={styles.titleRow}>
              <IconTile icon={icon} tint={tint} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            </View>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} color={COLORS.textLabel}>
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
