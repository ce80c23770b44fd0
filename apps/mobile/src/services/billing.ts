export const PREMIUM_PRODUCT_ID = 'app.eightwits.premium';

export interface StoreProduct {
  productId: string;
  localizedPrice: string;
}

export type BuyOutcome =
  { status: 'success' | 'cancelled' | 'pending' } | { status: 'failed'; message: string };

/** The app stores' own billing. */
export interface Billing {
  getProduct(productId: string): Promise<StoreProduct>;
  buy(productId: string): Promise<BuyOutcome>;
  /** The ids of the products that the player owns. */
  restore(): Promise<string[]>;
}
