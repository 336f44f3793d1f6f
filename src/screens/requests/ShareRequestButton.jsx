import Share2 from 'lucide-react-native/icons/share-2';
import Button from '../../components/common/Button';
import { useAdapters } from '../../context/AdaptersContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';

export default function ShareRequestButton({ request, variant }) {
  const { share } = useAdapters();
  const shareRequest = useDeviceAction(() => share.shareText(request.body), {
    failureMessage: "We couldn't share this. Try again.",
  });
  return (
    <Button
      variant={variant}
      icon={Share2}
      label="Send it myself"
      onPress={shareRequest.mutate}
    />
  );
}
