import HandCoins from 'lucide-react-native/icons/hand-coins';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import StateMessage from '../../components/common/StateMessage';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePayoutAccount } from '../../hooks/usePayoutAccount';
import LinkedPayoutAccount from './LinkedPayoutAccount';
import PayoutAccountForm from './PayoutAccountForm';

export default function PayoutAccountScreen({ navigation }) {
  const { hasPayouts } = useCapabilities();
  const accountQuery = usePayoutAccount();
  const replacementForm = useDisclosure();

  function renderContent(account) {
    if (!hasPayouts) {
      return (
        <StateMessage
          icon={HandCoins}
          title="No account needed"
          message="Saakh can't send money yet. Pay referrers from your own UPI app or in cash, then record it."
          actionLabel="See payouts"
          onAction={() => navigation.navigate('Payouts')}
        />
      );
    }
    if (account && !replacementForm.isOpen) {
      return (
        <LinkedPayoutAccount
          account={account}
          onReplace={replacementForm.open}
        />
      );
    }
    return (
      <PayoutAccountForm
        currentAccount={account}
        onClose={replacementForm.close}
      />
    );
  }

  return (
    <Screen title="Payout account">
      <QueryView query={accountQuery} skeleton="panel">
        {account => (
          <ScrollContent onRefresh={accountQuery.refetch}>
            {renderContent(account)}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
