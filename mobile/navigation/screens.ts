import DeleteAccountScreen from '@/screens/account/DeleteAccountScreen'
import DevicesScreen from '@/screens/account/DevicesScreen'
import PayToScreen from '@/screens/account/PayToScreen'
import ProfileScreen from '@/screens/account/ProfileScreen'
import UpgradeScreen from '@/screens/account/UpgradeScreen'
import BlockedPeopleScreen from '@/screens/badges/BlockedPeopleScreen'
import IdentityVerificationScreen from '@/screens/badges/IdentityVerificationScreen'
import ComingUpScreen from '@/screens/comingUp/ComingUpScreen'
import AgreementScreen from '@/screens/conversation/AgreementScreen'
import ChatScreen from '@/screens/conversation/ChatScreen'
import InboxScreen from '@/screens/inbox/InboxScreen'
import CalendarSyncScreen from '@/screens/listing/CalendarSyncScreen'
import EnterCodeScreen from '@/screens/listing/EnterCodeScreen'
import InviteScreen from '@/screens/listing/InviteScreen'
import ListingEditorScreen from '@/screens/listing/ListingEditorScreen'
import ListingLinksScreen from '@/screens/listing/ListingLinksScreen'
import ListingScreen from '@/screens/listing/ListingScreen'
import PersonProfileScreen from '@/screens/listing/PersonProfileScreen'
import QuestionsScreen from '@/screens/listing/QuestionsScreen'
import RentScreen from '@/screens/listing/RentScreen'
import ScheduleScreen from '@/screens/listing/ScheduleScreen'
import BalanceScreen from '@/screens/loans/BalanceScreen'
import EditLoanScreen from '@/screens/loans/EditLoanScreen'
import LoanScreen from '@/screens/loans/LoanScreen'
import LoansScreen from '@/screens/loans/LoansScreen'
import NewLoanScreen from '@/screens/loans/NewLoanScreen'
import ReviseLoanScreen from '@/screens/loans/ReviseLoanScreen'
import NewsScreen from '@/screens/notifications/NewsScreen'
import NotificationSettingsScreen from '@/screens/notifications/NotificationSettingsScreen'
import RemindersScreen from '@/screens/notifications/RemindersScreen'
import RentalOfferScreen from '@/screens/rentals/RentalOfferScreen'
import RentalRequestScreen from '@/screens/rentals/RentalRequestScreen'
import RentalScreen from '@/screens/rentals/RentalScreen'
import TrackerArchiveScreen from '@/screens/tracker/TrackerArchiveScreen'
import TrackerBackupScreen from '@/screens/tracker/TrackerBackupScreen'
import TrackerDebtScreen from '@/screens/tracker/TrackerDebtScreen'
import TrackerItemScreen from '@/screens/tracker/TrackerItemScreen'
import TrackerScreen from '@/screens/tracker/TrackerScreen'
import type { Screens } from './types'

/** All of them are in a browser's first load, so that none has to be fetched, and any opens offline. */
export const screens: Screens = {
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  PayTo: PayToScreen,
  Profile: ProfileScreen,
  Upgrade: UpgradeScreen,
  BlockedPeople: BlockedPeopleScreen,
  IdentityVerification: IdentityVerificationScreen,
  ComingUp: ComingUpScreen,
  Agreement: AgreementScreen,
  Chat: ChatScreen,
  Inbox: InboxScreen,
  EnterCode: EnterCodeScreen,
  Invite: InviteScreen,
  ListingEditor: ListingEditorScreen,
  ListingLinks: ListingLinksScreen,
  Listing: ListingScreen,
  PersonProfile: PersonProfileScreen,
  Rent: RentScreen,
  Balance: BalanceScreen,
  Questions: QuestionsScreen,
  Schedule: ScheduleScreen,
  CalendarSync: CalendarSyncScreen,
  EditLoan: EditLoanScreen,
  Loan: LoanScreen,
  Loans: LoansScreen,
  NewLoan: NewLoanScreen,
  ReviseLoan: ReviseLoanScreen,
  Notifications: NewsScreen,
  NotificationSettings: NotificationSettingsScreen,
  Reminders: RemindersScreen,
  RentalOffer: RentalOfferScreen,
  RentalRequest: RentalRequestScreen,
  Rental: RentalScreen,
  TrackerArchive: TrackerArchiveScreen,
  TrackerBackup: TrackerBackupScreen,
  TrackerDebt: TrackerDebtScreen,
  TrackerItem: TrackerItemScreen,
  Tracker: TrackerScreen,
}
