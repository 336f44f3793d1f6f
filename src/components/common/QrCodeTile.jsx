import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { COLORS, RADII, SPACING } from '../../theme';

/** A QR code on the white margin that scanners need. `label` is the accessibility label. */
export default function QrCodeTile({ url, label, size = 200 }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <QRCode value={url} size={size} color={COLORS.navy} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: SPACING.xl,
    borderRadius: RADII.panel,
    backgroundColor: COLORS.surface,
  },
});
