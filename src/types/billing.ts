export type BillingStatus =
  | { isOwned: true; purchaseToken: string }
  | { isOwned: false };

/** Each call rejects on a store error. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Opens the store. A result that is not owned means that the user cancelled. */
  buy(): Promise<BillingStatus>;
  /** Queries the account's purchases again. It may open the store. */
  restore(): Promise<BillingStatus>;
}
