export type { Account, CompanyAccount, OwedAccount } from './accounts';
export { balancesAfter, balancesOf, lockWallet, post } from './posting';
export type { Balances, Owner, Transfer } from './posting';
export { ledgerEntries, wallets } from './tables';
