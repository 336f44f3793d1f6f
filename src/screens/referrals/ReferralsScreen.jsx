import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import IconButton from '../../components/common/IconButton';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SegmentedControl from '../../components/common/SegmentedControl';
import { useReferrals } from '../../hooks/useReferrals';
import ReferralCard from './ReferralCard';
import { REFERRAL_STATUSES } from './referralStatuses';

const SEARCH_DELAY_MS = 300;

const ALL_FILTER = { value: 'all', label: 'All' };
// Shown only while selected, by the count on Home: six filters overflow a small phone.
const OPEN_FILTER = { value: 'open', label: 'Open' };
const FILTERS = [
  ALL_FILTER,
  OPEN_FILTER,
  ...Object.entries(REFERRAL_STATUSES).map(([value, { label }]) => ({
    value,
    label,
  })),
];

function buildEmptyState({ status, searchText }, navigation) {
  if (searchText) {
    return {
      icon: SearchX,
      tint: 'gray',
      title: 'No results',
      message: status
        ? 'Try looking under All.'
        : "Try the lead's or the referrer's name or number.",
    };
  }
  if (status) {
    return {
      icon: Users,
      tint: 'gray',
      title: `No ${status} referrals`,
      message: 'None of your leads has this status right now.',
      actionLabel: 'Show all referrals',
      onAction: () => navigation.setParams({ status: ALL_FILTER.value }),
    };
  }
  return {
    icon: Users,
    title: 'No referrals yet',
    message: 'Ask a happy customer for a lead.',
    actionLabel: 'Request referral',
    onAction: () => navigation.navigate('Compose', { type: 'referral' }),
  };
}

export default function ReferralsScreen({ navigation, route }) {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DELAY_MS);
  const filter =
    FILTERS.find(({ value }) => value === route.params?.status) ?? ALL_FILTER;
  const status = filter === ALL_FILTER ? undefined : filter.value;
  const referralsQuery = useReferrals({ status, searchText });

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setTypedText('');
  }

  return (
    <Screen
      isRoot
      title="Referrals"
      headerAction={
        <>
          <IconButton
            icon={UserPlus}
            label="Add referral"
            onPress={() => navigation.navigate('AddReferral')}
          />
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={isSearchOpen ? 'Close search' : 'Search referrals'}
            onPress={toggleSearch}
          />
        </>
      }
      toolbar={
        <>
          {isSearchOpen && (
            <SearchField
              autoFocus
              placeholder="Search name or number"
              value={typedText}
              onChangeText={setTypedText}
            />
          )}
          <SegmentedControl
            options={FILTERS.filter(
              option => option !== OPEN_FILTER || option === filter,
            )}
            value={filter.value}
            onChange={value => navigation.setParams({ status: value })}
          />
        </>
      }
    >
      <QueryList
        // A new key starts each filter at the top of its list.
        key={filter.value}
        layout="cards"
        query={referralsQuery}
        emptyState={buildEmptyState({ status, searchText }, navigation)}
        renderItem={referral => (
          <ReferralCard
            referral={referral}
            onPress={() =>
              navigation.navigate('ReferralDetail', { referralId: referral.id })
            }
          />
        )}
      />
    </Screen>
  );
}
