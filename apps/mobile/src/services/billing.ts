export const PREMIUM_PRODUCT_ID = 'app.eightwits.premium';

export interface StoreProduct {
  productId: string;
  localizedPrice: string;
}

export type FailureReason =
  'declined' | 'account' | 'restricted' | 'network' | 'product' | 'owned' | 'unverified' | 'unavailable';

export interface BuyFailure {
  status: 'failed';
  /** The store's own text, which may be English or empty. */
  message: string;
  /** Absent if the store's error code names no cause. */
  reason?: FailureReason;
}

export type BuyOutcome = { status: 'success' | 'cancelled' | 'pending' } | BuyFailure;

export const STORE_UNAVAILABLE: BuyFailure = { status: 'failed', message: '', reason: 'unavailable' };

/** Stores answer from a cache that may be cold, so finding no purchase is only `unknown`. */
export type Ownership = 'owned' | 'pending' | 'refunded' | 'unknown';

/** The app stores' own billing. When the store can't answer, `buy` fails and the other requests reject. */
export interface Billing {
  getProduct(productId: string): Promise<StoreProduct>;
  buy(productId: string): Promise<BuyOutcome>;
  /** The ids of the products that the player owns. It may ask them to sign in, so call it only on a tap. */
  restore(): Promise<string[]>;
  /** Shows the player nothing. */
  checkOwnership(productId: string): Promise<Ownership>;
  /** Reports a purchase that completes later, such as an approved one. Returns the unsubscribe function. */
  onPurchase(listener: (productId: string) => void): () => void;
}
