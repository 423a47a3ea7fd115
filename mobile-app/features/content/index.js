export { Channels } from './components/Channels';
export { useContacts } from './hooks/useContent';
export { ContactsScreen } from './screens/ContactsScreen';
export { FaqScreen } from './screens/FaqScreen';
export { NewsArticleScreen } from './screens/NewsArticleScreen';
export { NewsScreen } from './screens/NewsScreen';
