import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme';

const STAR_VALUES = [1, 2, 3, 4, 5];

export default function StarRating({ rating, size = 14, isOnPanel = false }) {
  const emptyColor = isOnPanel ? COLORS.panelTrack : COLORS.border;
  return (
    <View
      accessible
      role="img"
      aria-label={`${rating} out of 5 stars`}
      style={styles.row}
    >
      {STAR_VALUES.map(value => {
        const color = value <= Math.round(rating) ? COLORS.star : emptyColor;
        return <Star key={value} size={size} color={color} fill={color} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});
