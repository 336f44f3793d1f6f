import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Touchable from '../../components/common/Touchable';
import { COLORS, SIZES } from '../../theme';

export default function ConversationTitle({ conversation }) {
  const navigation = useNavigation();
  const { referralId, leadName, referrerName } = conversation;

  return (
    <Touchable
      aria-label={`${leadName}, referred by ${referrerName}. Open referral`}
      onPress={() =>
        navigation.navigate('ReferralDetail', { referralId }, { pop: true })
      }
      style={styles.title}
    >
      <Avatar name={leadName} size={38} />
      <View style={styles.names}>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {leadName}
        </AppText>
        <AppText
          variant="caption"
          color={COLORS.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          Referred by {referrerName}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  names: { flex: 1 },
});
