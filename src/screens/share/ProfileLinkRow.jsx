import Link from 'lucide-react-native/icons/link';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import TextButton from '../../components/common/TextButton';
import { useAdapters } from '../../context/AdaptersContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { formatPublicUrl } from '../../utils/profile';

export default function ProfileLinkRow({ url }) {
  const { clipboard, linking } = useAdapters();
  const openLink = useDeviceAction(() => linking.openUrl(url), {
    failureMessage: "We couldn't find a browser to open your page.",
  });
  const copyLink = useDeviceAction(() => clipboard.copyText(url), {
    successMessage: 'Link copied',
    failureMessage: "We couldn't copy the link. Try again.",
  });

  return (
    <RowGroup>
      <ListRow
        role="link"
        leading={<IconTile icon={Link} />}
        title={formatPublicUrl(url)}
        subtitle="Anyone with the link can see it"
        onPress={() => openLink.mutate()}
        action={
          <TextButton
            label="Copy"
            accessibilityLabel="Copy link"
            onPress={copyLink.mutate}
          />
        }
      />
    </RowGroup>
  );
}
