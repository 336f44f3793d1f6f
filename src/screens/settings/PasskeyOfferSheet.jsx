import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import IconTile from '../../components/common/IconTile';
import Sheet from '../../components/common/Sheet';
import { useAdapters } from '../../context/AdaptersContext';
import { usePasskeyRegistration } from '../../hooks/usePasskeys';
import { claimPasskeyOffer } from '../../store/passkeyOfferStorage';
import { selectRepId, selectSignInMethod } from '../../store/sessionSlice';
import { COLORS, SPACING } from '../../theme';

/** Opens by itself, after a rep's first sign-in by code on this phone. */
export default function PasskeyOfferSheet() {
  const { passkey } = useAdapters();
  const repId = useSelector(selectRepId);
  const signInMethod = useSelector(selectSignInMethod);
  const registration = usePasskeyRegistration();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (signInMethod === 'code' && passkey.isSupported()) {
      claimPasskeyOffer(repId).then(setIsOpen);
    }
  }, [passkey, repId, signInMethod]);

  const closeSheet = () => setIsOpen(false);

  return (
    <Sheet isOpen={isOpen} title="Skip the code next time" onClose={closeSheet}>
      <Card style={styles.card}>
        <IconTile icon={Fingerprint} size={56} />
        <AppText color={COLORS.textSecondary} style={styles.message}>
          A passkey signs you in with your fingerprint, face or screen lock. You
          can also add one later in Settings.
        </AppText>
      </Card>
      <Button
        label="Add a passkey"
        isLoading={registration.isPending}
        onPress={() => registration.start().then(closeSheet)}
      />
      <Button label="Not now" variant="outline" onPress={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  message: { flex: 1 },
});
