export { auditBooks } from './audit';
export { checkLedger } from './ledger-checks';
export { reconcile } from './reconcile';
