import Building from 'lucide-react-native/icons/building-complex';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import QueryList from '../../components/common/QueryList';
import SearchField from '../../components/common/SearchField';
import { useCompanySearch, useCreateCompanyLink } from '../../hooks/useCompany';
import { SPACING } from '../../theme';
import CompanyBenefits from './CompanyBenefits';

const INTRODUCTION =
  'Connect your employer to show their name on your public page. This is optional.';
const NO_SEARCH_STATE = {
  icon: Building,
  title: 'Find your company',
  message: INTRODUCTION,
};
const NO_RESULTS_STATE = {
  icon: SearchX,
  tint: 'gray',
  title: 'No results',
  message: 'Try a shorter name. Only companies listed in the directory appear.',
};

export default function CompanySearch() {
  const [searchText, setSearchText] = useState('');
  const [selectedCompany, setSelectedCompany] = useState(null);
  const companiesQuery = useCompanySearch(searchText);
  const createLink = useCreateCompanyLink();

  return (
    <>
      <SearchField
        placeholder="Search for your company"
        value={searchText}
        onChangeText={setSearchText}
        textContentType="organizationName"
        style={styles.searchField}
      />
      <QueryList
        query={companiesQuery}
        header={<Notice message={INTRODUCTION} />}
        emptyState={searchText ? NO_RESULTS_STATE : NO_SEARCH_STATE}
        renderItem={company => (
          <ListRow
            hasChevron
            leading={<IconTile icon={Building} />}
            title={company.name}
            subtitle={company.city}
            onPress={() => setSelectedCompany(company)}
          />
        )}
      />
      {selectedCompany && (
        <ConfirmSheet
          isOpen
          title="Connect to this company?"
          message={`${selectedCompany.name} will see your name, job title and public page, and confirm that you work there.`}
          confirmLabel="Send request"
          variant="primary"
          isLoading={createLink.isPending}
          onConfirm={() => createLink.mutate(selectedCompany.id)}
          onClose={() => setSelectedCompany(null)}
        >
          <CompanyBenefits />
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: {
    marginHorizontal: SPACING.screen,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
});
