import Share2 from 'lucide-react-native/icons/share-2';
import Button from '../../components/common/Button';
import { useAdapters } from '../../context/AdaptersContext';
import { useApiMutation } from '../../hooks/useApiMutation';

export default function ShareRequestButton({ request, variant }) {
  const { share } = useAdapters();
  const shareRequest = useApiMutation({
    mutationFn: () => share.shareText(request.body),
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
