export const membershipStrings = {
  title: 'Membership',
  tiers: { none: 'Not a member', friend: 'Friend', patron: 'Patron' },
  validUntil: (date: string) => `Valid until ${date}`,
  expiredOn: (date: string) => `Expired on ${date}`,
  noExpiry: 'No expiry date',
  showCard: 'Show larger',
  cardTitle: 'Member card',
  qrCode: (memberNo: string) => `QR code of member number ${memberNo}`,
  renewHint: 'Your membership has expired. Renew it at the information desk.',
  joinHint: { label: 'Not a member', detail: 'Ask at the information desk about joining.' },
  linkHint: {
    label: 'Already joined?',
    detail: 'Give the desk this account’s email, and your card will appear here.',
  },
};
