import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import Avatar from '../../components/common/Avatar';
import FieldMessage from '../../components/common/FieldMessage';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SearchField from '../../components/common/SearchField';
import SelectionMark from '../../components/common/SelectionMark';
import TextButton from '../../components/common/TextButton';
import { filterContacts } from '../../utils/contactSearch';
import { formatPhone } from '../../utils/phone';
import { getDisplayName } from '../../utils/recipients';

// The rest of the form stays in view, and the search reaches every other contact.
const MAX_SHOWN_CONTACTS = 3;

function ContactRow({ contact, ...rowProps }) {
  const { name, phone } = contact;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={getDisplayName(contact)}
      subtitle={name && formatPhone(phone)}
      {...rowProps}
    />
  );
}

/** Sets the `referrerContactId` field of `form` to one of `contacts`. */
export default function ReferrerPicker({ form, contacts }) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { field, fieldState } = useController({
    control: form.control,
    name: 'referrerContactId',
    rules: { required: 'Choose who referred this lead.' },
  });

  const selectedContact = contacts.find(({ id }) => id === field.value);
  if (selectedContact) {
    return (
      <>
        <RowGroup>
          <ContactRow
            contact={selectedContact}
            action={
              <TextButton
                label="Change"
                accessibilityLabel="Change referrer"
                onPress={() => field.onChange('')}
              />
            }
          />
        </RowGroup>
        <FieldMessage error={fieldState.error?.message} />
      </>
    );
  }

  // Newest first, so that a contact added from here is on top.
  const matches = filterContacts(contacts, searchText).sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const hasNoResults = searchText !== '' && matches.length === 0;
  return (
    <>
      {contacts.length > 0 && (
        <SearchField
          ref={field.ref}
          placeholder="Search saved contacts"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FieldMessage
        error={fieldState.error?.message}
        hint={hasNoResults && 'No saved contact matches.'}
      />
      <RowGroup>
        {matches.slice(0, MAX_SHOWN_CONTACTS).map(contact => (
          <ContactRow
            key={contact.id}
            contact={contact}
            trailing={<SelectionMark isSelected={false} />}
            onPress={() => field.onChange(contact.id)}
          />
        ))}
        <ListRow
          hasChevron
          leading={<IconTile icon={UserPlus} size={40} />}
          title="Add a contact"
          onPress={() => navigation.navigate('ContactForm')}
        />
      </RowGroup>
    </>
  );
}
