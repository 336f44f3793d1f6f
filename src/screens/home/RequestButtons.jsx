import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Touchable from '../../components/common/Touchable';
import { COLORS, GRADIENTS, RADII, SPACING } from '../../theme';
import { useFlexDirection } from './useFlexDirection';

function RequestButton({ type, icon: Icon, hasGradient = false }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Request ${type}`}
      onPress={() => navigation.navigate('Compose', { type })}
      style={[styles.button, styles[type]]}
    >
      {hasGradient && (
        <LinearGradient {...GRADIENTS.button} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.content}>
        <Icon size={22} color={COLORS.textInverse} />
        <AppText
          variant="button"
          color={COLORS.textInverse}
          style={styles.label}
        >
          {`Request\n${type}`}
        </AppText>
      </View>
    </Touchable>
  );
}

export default function RequestButtons() {
  const flexDirection = useFlexDirection();
  return (
    <View style={[styles.buttons, { flexDirection }]}>
      <RequestButton type="endorsement" icon={Star} hasGradient />
      <RequestButton type="referral" icon={UserPlus} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
  button: {
    borderRadius: RADII.card,
    backgroundColor: COLORS.navy,
    overflow: 'hidden',
  },
  // Half of the row, or more on a narrow phone, where the longer label needs it.
  endorsement: { minWidth: '48%' },
  referral: { flexGrow: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.card,
    paddingRight: SPACING.sm,
  },
  label: { lineHeight: 19 },
});
