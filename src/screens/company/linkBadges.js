/** Badge props for each status of a company link. */
export const LINK_BADGES = {
  pending: { label: 'Pending', tint: 'amber' },
  connected: { label: 'Connected', tint: 'green' },
  rejected: { label: 'Rejected', tint: 'red' },
};
