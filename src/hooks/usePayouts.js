import { useQuery, useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import { useAdapters } from '../context/AdaptersContext';
import {
  cancelPayout,
  getPayout,
  getPayoutsCsv,
  getPayoutSummary,
  listFinancialYears,
  listPayouts,
  recordManualPayment,
  restorePayout,
  startPayout,
  undoManualPayment,
  updatePayeeUpi,
} from '../services/payoutService';
import { useApiMutation } from './useApiMutation';
import { useDeviceAction } from './useDeviceAction';
import { usePagedQuery } from './usePagedQuery';

const invalidatedKeys = [
  QUERY_KEYS.payouts,
  QUERY_KEYS.referrals,
  QUERY_KEYS.home,
  QUERY_KEYS.insights,
  QUERY_KEYS.account,
];

const getDetailKey = payoutId => [...QUERY_KEYS.payouts, 'detail', payoutId];

/** @param {'owed' | 'paid'} status */
export function usePayouts(status) {
  return usePagedQuery({
    queryKey: [...QUERY_KEYS.payouts, 'list', status],
    fetchPage: cursor => listPayouts(status, cursor),
  });
}

export function usePayout(payoutId) {
  return useQuery({
    queryKey: getDetailKey(payoutId),
    queryFn: () => getPayout(payoutId),
    enabled: payoutId !== null,
  });
}

export function usePayoutSummary() {
  return useQuery({
    queryKey: [...QUERY_KEYS.payouts, 'summary'],
    queryFn: getPayoutSummary,
  });
}

export function useFinancialYears() {
  return useQuery({
    queryKey: [...QUERY_KEYS.payouts, 'financialYears'],
    queryFn: listFinancialYears,
  });
}

export function useStartPayout() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: startPayout,
    // A cached detail could otherwise report the previous attempt's failure as this one's.
    onSuccess: payout =>
      queryClient.setQueryData(getDetailKey(payout.id), payout),
    invalidatedKeys,
  });
}

export function useUpdatePayeeUpi(payoutId) {
  return useApiMutation({
    mutationFn: upiId => updatePayeeUpi(payoutId, upiId),
    invalidatedKeys,
  });
}

export function useCancelPayout() {
  return useApiMutation({
    mutationFn: cancelPayout,
    invalidatedKeys,
    successMessage: 'Payout cancelled',
  });
}

export function useRestorePayout() {
  return useApiMutation({
    mutationFn: restorePayout,
    invalidatedKeys,
    successMessage: 'Payout restored',
  });
}

export function useRecordManualPayment(payoutId) {
  return useApiMutation({
    mutationFn: payment => recordManualPayment(payoutId, payment),
    invalidatedKeys,
    successMessage: 'Payment recorded',
  });
}

export function useUndoManualPayment() {
  return useApiMutation({
    mutationFn: undoManualPayment,
    invalidatedKeys,
    successMessage: 'Marked as not paid',
  });
}

/** Hands the CSV of the financial year from April of `startYear` to the share sheet. */
export function useExportPayouts() {
  const { share } = useAdapters();
  const shareFile = useDeviceAction(file => share.shareFile(file), {
    failureMessage: "We couldn't share the file. Try again.",
  });
  return useApiMutation({
    mutationFn: getPayoutsCsv,
    onSuccess: (text, startYear) =>
      shareFile.mutate({
        fileName: `saakh-payouts-${startYear}-${startYear + 1}.csv`,
        mimeType: 'text/csv',
        text,
      }),
  });
}
