import Button from './Button';
import { useDeviceAction } from '../../hooks/useDeviceAction';

/** A Button that stays busy while `onShare` has the share sheet open. */
export default function ShareButton({ onShare, ...buttonProps }) {
  const { mutate, isPending } = useDeviceAction(onShare, {
    failureMessage: "We couldn't share this. Try again.",
  });
  return <Button isLoading={isPending} onPress={mutate} {...buttonProps} />;
}
