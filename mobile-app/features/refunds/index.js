export { LatestMovements } from './components/LatestMovements';
export { StateBadge } from './components/StateBadge';
export { useSaveRefund } from './hooks/useJustSent';
export { useRefundPages } from './hooks/useRefunds';
export { AddDocumentsScreen } from './screens/AddDocumentsScreen';
export { RefundDetailScreen } from './screens/RefundDetailScreen';
export { RefundsScreen } from './screens/RefundsScreen';
