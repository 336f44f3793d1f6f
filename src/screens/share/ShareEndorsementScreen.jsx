import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useRef } from 'react';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import ShareButton from '../../components/common/ShareButton';
import StateMessage from '../../components/common/StateMessage';
import { useAdapters } from '../../context/AdaptersContext';
import { useEndorsements } from '../../hooks/useEndorsements';
import { useProfile } from '../../hooks/useProfile';
import EndorsementPicture from './EndorsementPicture';

export default function ShareEndorsementScreen({ navigation, route }) {
  const { share } = useAdapters();
  const { data: profile } = useProfile();
  const endorsementsQuery = useEndorsements();
  const pictureRef = useRef(null);

  const endorsement = endorsementsQuery.data?.find(
    ({ id, visible }) => visible && id === route.params?.endorsementId,
  );
  const sharePicture = () =>
    share.shareView(pictureRef, {
      fileName: 'saakh-endorsement.png',
      message: `More from my customers: ${profile.publicUrl}`,
    });

  return (
    <Screen
      title="Share endorsement"
      offlineMessage="You're offline. You can still share this picture."
      footer={
        endorsement && (
          <ShareButton
            label="Share as a picture"
            icon={ImageIcon}
            onShare={sharePicture}
          />
        )
      }
    >
      <QueryView query={endorsementsQuery} skeleton="panel">
        {() => (
          <ScrollContent>
            {endorsement ? (
              <EndorsementPicture
                ref={pictureRef}
                endorsement={endorsement}
                profile={profile}
              />
            ) : (
              <StateMessage
                icon={EyeOff}
                title="Nothing to share here"
                message="Choose one of the endorsements on your public page."
                actionLabel="See endorsements"
                onAction={() => navigation.popTo('Endorsements')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
