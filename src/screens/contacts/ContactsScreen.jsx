import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import Avatar from '../../components/common/Avatar';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import { useContacts } from '../../hooks/useContacts';
import { formatPhone } from '../../utils/phone';

const NO_RESULTS_STATE = {
  icon: SearchX,
  tint: 'gray',
  title: 'No results',
  message: 'Try another name or number.',
};

export default function ContactsScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const contactsQuery = useContacts(searchText);
  const isSearchable = searchText !== '' || contactsQuery.data?.length > 0;

  const openForm = contactId =>
    navigation.navigate('ContactForm', { contactId });
  const emptyState = {
    icon: BookUser,
    title: 'No contacts yet',
    message:
      'Add a customer here. Anyone you ask from your phone contacts is saved too.',
    actionLabel: 'Add a contact',
    onAction: openForm,
  };

  return (
    <Screen
      title="Contacts"
      headerAction={
        <IconButton icon={Plus} label="Add contact" onPress={openForm} />
      }
      toolbar={
        isSearchable && (
          <SearchField
            placeholder="Search name or number"
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <QueryList
        query={contactsQuery}
        emptyState={searchText ? NO_RESULTS_STATE : emptyState}
        renderItem={({ id, name, phone }) => (
          <ListRow
            hasChevron
            leading={<Avatar name={name} />}
            title={name || formatPhone(phone)}
            subtitle={name && formatPhone(phone)}
            onPress={() => openForm(id)}
          />
        )}
      />
    </Screen>
  );
}
