/** The three ways in which a rider can owe money. Their entries sum to below zero while they do. */
export type OwedAccount = 'pending' | 'debt' | 'carried';

export type RiderAccount = 'credit' | OwedAccount;

export type CompanyAccount =
  | 'card'
  | 'refunds_due'
  | 'fares'
  | 'passes'
  | 'bookings'
  | 'packs'
  | 'incentives'
  | 'written_off'
  | 'forfeited';

export type Account = RiderAccount | CompanyAccount;
