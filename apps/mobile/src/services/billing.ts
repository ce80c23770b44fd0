export const PREMIUM_PRODUCT_ID = 'app.eightwits.premium';

export interface StoreProduct {
  productId: string;
  localizedPrice: string;
}

/** A failure's message is the store's own, and empty when the store could not be reached. */
export type BuyOutcome =
  { status: 'success' | 'cancelled' | 'pending' } | { status: 'failed'; message: string };

/** Stores answer from a cache that may be cold, so finding no purchase is only `unknown`. */
export type Ownership = 'owned' | 'refunded' | 'unknown';

/** The app stores' own billing. When the store can't answer, `buy` fails and the other requests reject. */
export interface Billing {
  getProduct(productId: string): Promise<StoreProduct>;
  buy(productId: string): Promise<BuyOutcome>;
  /** The ids of the products that the player owns. It may ask them to sign in, so call it only on a tap. */
  restore(): Promise<string[]>;
  /** Shows the player nothing. */
  checkOwnership(productId: string): Promise<Ownership>;
  /** Tells of a purchase that completes later, such as an approved one. Returns a way to stop listening. */
  onPurchase(listener: (productId: string) => void): () => void;
}
