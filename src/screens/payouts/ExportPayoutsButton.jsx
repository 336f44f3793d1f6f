import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import Sheet from '../../components/common/Sheet';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useExportPayouts, useFinancialYears } from '../../hooks/usePayouts';
import { COLORS } from '../../theme';
import { formatRupees } from '../../utils/currency';
import { formatCount } from '../../utils/text';

const EMPTY_STATE = {
  icon: FileSpreadsheet,
  title: 'Nothing to export yet',
  message: 'After your first payment, you can export a financial year here.',
};

function FinancialYearRow({ year: { startYear, paidAmount, paidCount } }) {
  const exportPayouts = useExportPayouts();
  const isOnline = useIsOnline();
  const title = `FY ${startYear}–${String(startYear + 1).slice(-2)}`;

  return (
    <ListRow
      leading={<IconTile icon={FileSpreadsheet} tint="green" />}
      title={title}
      subtitle={`${formatCount(paidCount, 'payout')} · ${formatRupees(paidAmount)}`}
      action={
        isOnline ? (
          <Button
            isCompact
            label="Export"
            accessibilityLabel={`Export ${title}`}
            variant="outline"
            isLoading={exportPayouts.isPending}
            onPress={() => exportPayouts.mutate(startYear)}
          />
        ) : (
          <Button isCompact isDisabled label="Offline" />
        )
      }
    />
  );
}

function FinancialYearList() {
  return (
    <QueryView query={useFinancialYears()} emptyState={EMPTY_STATE}>
      {years => (
        <>
          <AppText color={COLORS.textSecondary}>
            Get a spreadsheet (CSV) of everything you paid from April to March,
            for your records or your accountant.
          </AppText>
          <RowGroup>
            {years.map(year => (
              <FinancialYearRow key={year.startYear} year={year} />
            ))}
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}

/** A header button that shares a financial year's paid payouts as CSV. */
export default function ExportPayoutsButton() {
  const sheet = useDisclosure();

  return (
    <>
      <IconButton icon={Download} label="Export payouts" onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} title="Export payouts" onClose={sheet.close}>
        <FinancialYearList />
      </Sheet>
    </>
  );
}
