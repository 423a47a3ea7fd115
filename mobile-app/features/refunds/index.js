export { LatestMovements } from './components/LatestMovements';
export { RefundRow } from './components/RefundRow';
export { StateBadge } from './components/StateBadge';
export { refundsIn, useSaveRefund } from './services/refundCache';
export { useRefundPages } from './services/refunds';
