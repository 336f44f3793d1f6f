import { COLORS } from '../../theme';
import AppText from './AppText';

/** The line under a field: its error, or else its hint. */
export default function FieldMessage({ error, hint }) {
  if (error) {
    return (
      <AppText
        role="alert"
        aria-live="polite"
        variant="detail"
        color={COLORS.danger}
      >
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="detail" color={COLORS.textSecondary}>
      {hint}
    </AppText>
  ) : null;
}
