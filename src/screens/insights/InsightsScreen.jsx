import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState } from 'react';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SegmentedControl from '../../components/common/SegmentedControl';
import StateMessage from '../../components/common/StateMessage';
import { useInsights } from '../../hooks/useInsights';
import ExportPayoutsButton from '../payouts/ExportPayoutsButton';
import MonthlyChart from './MonthlyChart';
import RequestFunnel from './RequestFunnel';
import RewardCostPanel from './RewardCostPanel';
import TopReferrers from './TopReferrers';

const DEFAULT_MONTH_COUNT = 6;
const PERIOD_OPTIONS = [3, 6, 12].map(monthCount => ({
  value: monthCount,
  label: `${monthCount} months`,
}));

export default function InsightsScreen({ navigation }) {
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const insightsQuery = useInsights(monthCount);

  function renderInsights(insights) {
    const hasRequests = insights.funnel.requestCount > 0;
    const hasReferrals = insights.referralCount > 0;
    return (
      <ScrollContent onRefresh={insightsQuery.refetch}>
        {hasReferrals && <RewardCostPanel insights={insights} />}
        {hasRequests && <RequestFunnel insights={insights} />}
        {hasReferrals && <MonthlyChart months={insights.months} />}
        {hasReferrals && <TopReferrers referrers={insights.topReferrers} />}
        {!hasRequests && !hasReferrals && (
          <StateMessage
            icon={ChartColumn}
            tint="violet"
            title={`Nothing in the last ${monthCount} months`}
            message="Ask for a referral to see what turns into sales, and what each sale costs you."
            actionLabel="Request referral"
            onAction={() =>
              navigation.navigate('Compose', { type: 'referral' })
            }
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title="Insights"
      headerAction={<ExportPayoutsButton />}
      toolbar={
        <SegmentedControl
          options={PERIOD_OPTIONS}
          value={monthCount}
          onChange={setMonthCount}
        />
      }
    >
      <QueryView query={insightsQuery} skeleton="panel">
        {renderInsights}
      </QueryView>
    </Screen>
  );
}
