export const REFERRAL_STATUSES = {
  new: { label: 'New', tint: 'blue', isOpen: true },
  contacted: { label: 'Contacted', tint: 'amber', isOpen: true },
  sold: { label: 'Sold', tint: 'green', isOpen: false },
  lost: { label: 'Lost', tint: 'gray', isOpen: false },
};
