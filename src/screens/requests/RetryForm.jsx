import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Phone from 'lucide-react-native/icons/phone';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import FormField from '../../components/common/FormField';
import Notice from '../../components/common/Notice';
import { INPUT_TYPES } from '../../components/forms/inputTypes';
import { useApiForm } from '../../hooks/useApiForm';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useRetryRequest } from '../../hooks/useRequests';
import { formatPhone } from '../../utils/phone';
import { describeReason } from '../../utils/requests';

export default function RetryForm({ request }) {
  const isOnline = useIsOnline();
  const retryRequest = useRetryRequest(request.id);
  const form = useApiForm({
    values: { phone: formatPhone(request.phone) },
    onSubmit: ({ phone }) => retryRequest.mutateAsync(phone),
  });

  return (
    <Card>
      <Notice
        icon={CircleAlert}
        tint="red"
        message={`${describeReason(request)}.`}
      />
      <FormField
        form={form}
        name="phone"
        label="Mobile number"
        hint="Check the number before you retry."
        icon={Phone}
        autoComplete="off"
        {...INPUT_TYPES.phone}
      />
      <Button
        label={isOnline ? 'Retry' : 'Offline'}
        isDisabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </Card>
  );
}
