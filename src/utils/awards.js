import { formatNumber } from './text';

/** "43 of 50" */
export function formatAwardProgress({ progress, threshold }) {
  return `${formatNumber(progress)} of ${formatNumber(threshold)}`;
}
