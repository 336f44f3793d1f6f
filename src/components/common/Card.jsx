import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../theme';
import Touchable from './Touchable';

/** A padded white surface. With `onPress`, the whole card is a button. */
export default function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
});
