import ActivityScreen from '../screens/activity/ActivityScreen';
import AwardsScreen from '../screens/awards/AwardsScreen';
import CompanyScreen from '../screens/company/CompanyScreen';
import ComposeScreen from '../screens/compose/ComposeScreen';
import ContactFormScreen from '../screens/contacts/ContactFormScreen';
import ContactsScreen from '../screens/contacts/ContactsScreen';
import ConversationScreen from '../screens/conversation/ConversationScreen';
import EndorsementsScreen from '../screens/endorsements/EndorsementsScreen';
import InsightsScreen from '../screens/insights/InsightsScreen';
import PayoutAccountScreen from '../screens/payouts/PayoutAccountScreen';
import PayoutDetailScreen from '../screens/payouts/PayoutDetailScreen';
import PayoutSettingsScreen from '../screens/payouts/PayoutSettingsScreen';
import PayoutsScreen from '../screens/payouts/PayoutsScreen';
import EditProfileScreen from '../screens/profile/EditProfileScreen';
import AddReferralScreen from '../screens/referrals/AddReferralScreen';
import ReferralDetailScreen from '../screens/referrals/ReferralDetailScreen';
import ReferralNotesScreen from '../screens/referrals/ReferralNotesScreen';
import BatchResultsScreen from '../screens/requests/BatchResultsScreen';
import RequestDetailScreen from '../screens/requests/RequestDetailScreen';
import RequestQrCodeScreen from '../screens/requests/RequestQrCodeScreen';
import RequestsScreen from '../screens/requests/RequestsScreen';
import PasskeysScreen from '../screens/settings/PasskeysScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ShareEndorsementScreen from '../screens/share/ShareEndorsementScreen';
import ShareProfileScreen from '../screens/share/ShareProfileScreen';
import TemplateFormScreen from '../screens/templates/TemplateFormScreen';
import TemplatesScreen from '../screens/templates/TemplatesScreen';

/** The screens that open above the tabs, by route name. */
export const STACK_SCREENS = {
  Activity: ActivityScreen,
  AddReferral: AddReferralScreen,
  Awards: AwardsScreen,
  BatchResults: BatchResultsScreen,
  Company: CompanyScreen,
  Compose: ComposeScreen,
  ContactForm: ContactFormScreen,
  Contacts: ContactsScreen,
  Conversation: ConversationScreen,
  EditProfile: EditProfileScreen,
  Endorsements: EndorsementsScreen,
  Insights: InsightsScreen,
  Passkeys: PasskeysScreen,
  PayoutAccount: PayoutAccountScreen,
  PayoutDetail: PayoutDetailScreen,
  Payouts: PayoutsScreen,
  PayoutSettings: PayoutSettingsScreen,
  Privacy: PrivacyScreen,
  ReferralDetail: ReferralDetailScreen,
  ReferralNotes: ReferralNotesScreen,
  RequestDetail: RequestDetailScreen,
  RequestQrCode: RequestQrCodeScreen,
  Requests: RequestsScreen,
  Settings: SettingsScreen,
  ShareEndorsement: ShareEndorsementScreen,
  ShareProfile: ShareProfileScreen,
  TemplateForm: TemplateFormScreen,
  Templates: TemplatesScreen,
};
