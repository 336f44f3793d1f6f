import User from 'lucide-react-native/icons/user';
import { Image, StyleSheet, Text, View } from 'react-native';
import { FONTS, RADII, TINTS } from '../../theme';
import { getInitials } from '../../utils/names';

const NAME_TINTS = ['violet', 'blue', 'green', 'amber', 'teal'];

function selectTint(name) {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return NAME_TINTS[checksum % NAME_TINTS.length];
}

/** Initials, covered by the photo once it loads. A name always gets the same tint. */
export default function Avatar({
  name,
  photoUrl,
  size = 40,
  tint = selectTint(name),
}) {
  const { background, foreground } = TINTS[tint];
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            { color: foreground, fontSize: size * 0.36 },
          ]}
        >
          {initials}
        </Text>
      ) : (
        <User size={size * 0.48} color={foreground} />
      )}
      {Boolean(photoUrl) && (
        <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  initials: { fontFamily: FONTS.bold },
});
