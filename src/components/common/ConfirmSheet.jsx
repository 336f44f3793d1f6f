import { COLORS } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

/** Asks before an action. For a destructive one, `message` says what will be lost. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}) {
  return (
    <Sheet {...sheetProps}>
      <AppText color={COLORS.textSecondary}>{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={variant}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="outline"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
