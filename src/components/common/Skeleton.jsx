import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';
import Card from './Card';
import Divider from './Divider';

const OPACITIES = [1, 0.8, 0.6, 0.4];
const BUBBLES = [
  { alignSelf: 'flex-end', width: '72%', height: 84 },
  { alignSelf: 'flex-start', width: '60%', height: 42, opacity: 0.8 },
  { alignSelf: 'flex-end', width: '48%', height: 42, opacity: 0.6 },
  { alignSelf: 'flex-start', width: '68%', height: 62, opacity: 0.4 },
];

function Block({ width, height = 12 }) {
  return <View style={[styles.block, { width, height }]} />;
}

function Row({ style }) {
  return (
    <View style={[styles.row, style]}>
      <Block width={42} height={42} />
      <View style={styles.lines}>
        <Block width="55%" />
        <Block width="80%" />
      </View>
      <Block width={56} height={22} />
    </View>
  );
}

/** @param {{shape?: 'rows' | 'cards' | 'panel' | 'bubbles'}} props */
export default function Skeleton({ shape = 'rows' }) {
  if (shape === 'bubbles') {
    return BUBBLES.map(bubble => (
      <View key={bubble.width} style={[styles.panel, bubble]} />
    ));
  }
  if (shape === 'cards') {
    return OPACITIES.map(opacity => (
      <Card key={opacity} style={{ opacity }}>
        <Row />
        <Divider />
        <Block width="30%" />
      </Card>
    ));
  }
  return (
    <>
      {shape === 'panel' && <View style={styles.panel} />}
      <Card style={styles.rows}>
        {OPACITIES.map(opacity => (
          <Row key={opacity} style={{ opacity }} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADII.pill, backgroundColor: COLORS.border },
  panel: {
    height: 136,
    borderRadius: RADII.panel,
    backgroundColor: COLORS.border,
  },
  rows: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
