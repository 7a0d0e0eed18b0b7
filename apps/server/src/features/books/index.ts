export { checkLedger } from './ledger-checks';
export { reconcile, type StripeRecord, type StripeRecords } from './reconcile';
