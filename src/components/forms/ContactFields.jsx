import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import FormField from '../common/FormField';
import { INPUT_TYPES } from './inputTypes';

export const EMPTY_CONTACT = { name: '', phone: '', email: '' };

// Autofill is off, because it would offer the rep's own details.
export default function ContactFields({ form, hasEmail = true }) {
  return (
    <>
      <FormField
        form={form}
        name="name"
        label="Name"
        icon={User}
        nextField="phone"
        autoComplete="off"
        {...INPUT_TYPES.name}
      />
      <FormField
        form={form}
        name="phone"
        label="Mobile number"
        icon={Phone}
        nextField={hasEmail ? 'email' : undefined}
        autoComplete="off"
        {...INPUT_TYPES.phone}
      />
      {hasEmail && (
        <FormField
          form={form}
          name="email"
          label="E-mail (optional)"
          icon={Mail}
          autoComplete="off"
          {...INPUT_TYPES.email}
        />
      )}
    </>
  );
}
