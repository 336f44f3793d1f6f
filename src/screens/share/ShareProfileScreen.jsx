import ImageIcon from 'lucide-react-native/icons/image';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import ShareButton from '../../components/common/ShareButton';
import { useAdapters } from '../../context/AdaptersContext';
import { useRatingSummary } from '../../hooks/useEndorsements';
import { useProfile } from '../../hooks/useProfile';
import ProfileLinkRow from './ProfileLinkRow';
import ProfileQrCard from './ProfileQrCard';

// The compact layout keeps the whole QR code above the footer on a short phone.
const COMPACT_WINDOW_HEIGHT = 740;

export default function ShareProfileScreen() {
  const { share } = useAdapters();
  const { data: profile } = useProfile();
  const { data: summary } = useRatingSummary();
  const cardRef = useRef(null);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  const introduction =
    summary?.count > 0 ? 'See what my customers say' : "Here's my profile";
  const message = `${introduction}: ${profile.publicUrl}`;
  const pictureButton = (
    <ShareButton
      label="Share as a picture"
      icon={ImageIcon}
      variant="outline"
      onShare={() =>
        share.shareView(cardRef, {
          fileName: 'saakh-profile.png',
          message,
        })
      }
    />
  );

  return (
    <Screen
      title="Share profile"
      offlineMessage="You're offline. Your link still works."
      footer={
        <>
          <ShareButton
            label="Share link"
            icon={Share2}
            onShare={() => share.shareText(message)}
          />
          {!isCompact && pictureButton}
        </>
      }
    >
      <ScrollContent>
        <ProfileQrCard
          ref={cardRef}
          profile={profile}
          summary={summary}
          isCompact={isCompact}
        />
        <ProfileLinkRow url={profile.publicUrl} />
        {isCompact && pictureButton}
      </ScrollContent>
    </Screen>
  );
}
