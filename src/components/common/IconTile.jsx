import { StyleSheet, View } from 'react-native';
import { RADII, TINTS } from '../../theme';

export default function IconTile({ icon: Icon, tint = 'teal', size = 38 }) {
  const { background, foreground } = TINTS[tint];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
