// Every screen, by the navigator that it sits in. `path` is its address in the web build.
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { forHolders } from '../features/auth';
import { BenefitsHubScreen } from '../features/benefits';
import { ContactsScreen, FaqScreen, NewsArticleScreen, NewsScreen } from '../features/content';
import { CardScreen, HomeScreen } from '../features/home';
import { LimitCategoryScreen, LimitsScreen } from '../features/limits';
import { GlobalPositionScreen } from '../features/position';
import { EditContactScreen, ProfileScreen, ThemeSetting } from '../features/profile';
import { ProviderDetailScreen, ProvidersScreen } from '../features/providers';
import { AddDocumentsScreen, RefundDetailScreen, RefundsScreen } from '../features/refunds';
import { HomeSupportSimulatorScreen, RefundSimulatorScreen } from '../features/simulators';
import { RefundWizardScreen } from '../features/wizard';

export const TAB_SCREENS = {
  Home: { icon: House, path: '', component: forHolders(HomeScreen, { back: false }) },

  Refunds: { icon: ReceiptText, path: 'refunds', component: forHolders(RefundsScreen, { back: false }) },

  Benefits: { icon: LayoutGrid, path: 'benefits' },

  Providers: { icon: MapPin, path: 'providers', component: ProvidersScreen },

  Profile: {
    icon: UserRound,
    path: 'profile',
    component: forHolders(ProfileScreen, { back: false, Extra: ThemeSetting }),
  },
};

export const BENEFITS_SCREENS = {
  BenefitsHub: { path: '', component: BenefitsHubScreen },
  Limits: { path: 'limits', component: forHolders(LimitsScreen) },
  GlobalPosition: { path: 'global-position', component: forHolders(GlobalPositionScreen) },
  Faq: { path: 'faq', component: FaqScreen },
  Contacts: { path: 'contacts', component: ContactsScreen },
  News: { path: 'news', component: NewsScreen },
};

/** These cover the tabs. One that `resumes` opens again after a lapsed session or a restart. */
export const STACK_SCREENS = {
  Card: { path: 'card', component: CardScreen },
  RefundWizard: { path: 'new-refund', component: forHolders(RefundWizardScreen), resumes: true },
  RefundDetail: { path: 'refund/:id', component: forHolders(RefundDetailScreen) },
  AddDocuments: { path: 'refund/:id/documents', component: forHolders(AddDocumentsScreen), resumes: true },
  ProviderDetail: { path: 'provider', component: ProviderDetailScreen },
  EditContact: { path: 'edit-details', component: forHolders(EditContactScreen), resumes: true },
  NewsArticle: { path: 'article', component: NewsArticleScreen },
  LimitCategory: { path: 'limit-category', component: forHolders(LimitCategoryScreen) },
  RefundSimulator: { path: 'refund-simulator', component: RefundSimulatorScreen },
  HomeSupportSimulator: { path: 'home-support-simulator', component: HomeSupportSimulatorScreen },
};
