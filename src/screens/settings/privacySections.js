import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';

export const PRIVACY_SECTIONS = [
  {
    icon: Globe,
    tint: 'teal',
    title: 'What anyone can see',
    paragraphs: [
      'Your public page shows your name, photo, job title, bio, social links, company, awards and the endorsements you keep visible.',
      'It shows a phone number only if you add one. It never shows your e-mail address.',
    ],
  },
  {
    icon: Lock,
    tint: 'violet',
    title: 'What we store for you',
    paragraphs: [
      'Your e-mail address, saved contacts, templates, requests, referrals, notes and messages.',
      'For a passkey, only its public key. To stop people guessing codes, we keep sign-in attempts for about a day, with the e-mail and network address scrambled.',
    ],
  },
  {
    icon: Smartphone,
    tint: 'blue',
    title: 'What stays on your phone',
    paragraphs: [
      'Your address book. We receive only the people you pick for a request.',
      'Your other photos. We receive only the one you choose, and remove its location.',
      'An offline copy of your lists, until you sign out. Unsent requests stay until they are sent or you discard them.',
    ],
  },
  {
    icon: CreditCard,
    tint: 'green',
    title: 'Payouts',
    paragraphs: [
      "We store each payout's amount, the referrer's name and their UPI ID.",
      'For your own account we keep a masked label and a reference from the payment provider, never your bank account number.',
    ],
  },
  {
    icon: Share,
    tint: 'amber',
    title: 'Who else receives data',
    paragraphs: [
      'Mobile operators and our mail service deliver your texts and e-mails. The payment provider gets what it needs to make your payouts.',
      'If you connect to a company, the review directory gets your name, job title and page.',
      'A referrer can see how their own referrals and rewards are going.',
      'Saakh has no ads and no trackers.',
    ],
  },
  {
    icon: Trash,
    tint: 'red',
    title: 'If you delete your account',
    paragraphs: [
      'Everything is erased at once, apart from three things.',
      'Paid payouts stay for accounting, with the names and payment details of both sides.',
      "Your page's address stays reserved, so nobody can take it over.",
      'Numbers that you messaged or that replied STOP stay in scrambled form, so replies never reach another rep and STOP keeps working.',
    ],
  },
];
