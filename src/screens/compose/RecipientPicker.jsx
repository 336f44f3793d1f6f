import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/common/Card';
import SearchField from '../../components/common/SearchField';
import TextButton from '../../components/common/TextButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePhoneContacts } from '../../hooks/usePhoneContacts';
import { COLORS, SPACING } from '../../theme';
import AddContactSheet from './AddContactSheet';
import ContactSourceTabs from './ContactSourceTabs';
import PhoneContactsTab from './PhoneContactsTab';
import SavedContactsTab from './SavedContactsTab';

export default function RecipientPicker({ draft, onSearchFocus }) {
  const phoneContacts = usePhoneContacts();
  const [chosenSource, setChosenSource] = useState(null);
  const [searchText, setSearchText] = useState('');
  const addSheet = useDisclosure();
  const source = chosenSource ?? (phoneContacts.isRefused ? 'saved' : 'phone');
  const listProps = { draft, searchText };

  function selectNewContact(contact) {
    draft.addRecipients([contact]);
    setChosenSource('saved');
    setSearchText('');
    addSheet.close();
  }

  return (
    <Card style={styles.card}>
      <ContactSourceTabs value={source} onChange={setChosenSource} />
      <View style={styles.searchRow}>
        <SearchField
          placeholder="Search name or number"
          value={searchText}
          onChangeText={setSearchText}
          onFocus={onSearchFocus}
          style={styles.searchField}
        />
        <TextButton
          label="Add"
          accessibilityLabel="Add contact"
          onPress={addSheet.open}
        />
      </View>
      {source === 'phone' ? (
        <PhoneContactsTab
          phoneContacts={phoneContacts}
          onShowSaved={() => setChosenSource('saved')}
          {...listProps}
        />
      ) : (
        <SavedContactsTab
          isPermissionRefused={phoneContacts.isRefused}
          onShowPhone={() => setChosenSource('phone')}
          onAdd={addSheet.open}
          {...listProps}
        />
      )}
      <AddContactSheet
        isOpen={addSheet.isOpen}
        onSaved={selectNewContact}
        onClose={addSheet.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  searchRow: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingTop: 10,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.xs,
  },
  searchField: { flex: 1, backgroundColor: COLORS.background },
});
