export { LatestMovements } from './components/LatestMovements';
export { StateBadge } from './components/StateBadge';
export { AddDocumentsScreen } from './screens/AddDocumentsScreen';
export { RefundDetailScreen } from './screens/RefundDetailScreen';
export { RefundsScreen } from './screens/RefundsScreen';
export { useSaveRefund } from './services/refundCache';
export { useRefundPages } from './services/refunds';
