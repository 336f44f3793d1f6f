import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { COLORS, FONTS, MEDAL_COLORS } from '../../theme';
import { MEDAL_DESIGNS } from './medalDesigns';

// The origin is the center of the medal's face, which fills the top 80% of the drawing.
const VIEW_BOX = '-50 -40 100 100';
const RIBBONS =
  'M-21 20L-33 52L-21 49L-13 59L-1 27ZM21 20L33 52L21 49L13 59L1 27Z';
const RIBBON_STRIPES = 'M-11 23L-20.6 48M11 23L20.6 48';
const MIN_SIZE_WITH_THRESHOLD = 56;

function ThresholdLabel({ threshold, color }) {
  const width = 16 + 8 * String(threshold).length;
  return (
    <>
      <Rect
        x={-width / 2}
        y={22}
        width={width}
        height={19}
        rx={9.5}
        fill={color}
        stroke={COLORS.surface}
        strokeWidth={1.5}
      />
      <Text
        y={36}
        textAnchor="middle"
        fontFamily={FONTS.extraBold}
        fontSize={12.5}
        fill={COLORS.textInverse}
      >
        {threshold}
      </Text>
    </>
  );
}

/** The badge of an award. It is gray until the award is earned. */
export default function Medal({ award, size }) {
  const gradientId = useId();
  const { icon: Icon, outline, colors } = MEDAL_DESIGNS[award.metric];
  const { light, base, dark } = award.earnedAt ? colors : MEDAL_COLORS.locked;
  const gradient = `url(#${gradientId})`;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0.1" stopColor={light} />
            <Stop offset="1" stopColor={base} />
          </LinearGradient>
        </Defs>
        <Path d={RIBBONS} fill={dark} />
        <Path d={RIBBON_STRIPES} stroke={light} strokeWidth={3} />
        <Path
          d={outline}
          fill={gradient}
          stroke={gradient}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Circle r={25} fill={base} stroke={COLORS.surface} strokeWidth={2} />
        {size >= MIN_SIZE_WITH_THRESHOLD && (
          <ThresholdLabel threshold={award.threshold} color={dark} />
        )}
      </Svg>
      <View style={styles.face}>
        <Icon size={size * 0.27} color={COLORS.textInverse} strokeWidth={2.4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    width: '100%',
    height: '80%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
