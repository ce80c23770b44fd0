import {
  PREMIUM_PRODUCT_ID,
  STORE_UNAVAILABLE,
  type Billing,
  type BuyOutcome,
  type Ownership,
  type StoreProduct,
} from '@/services/billing';

export interface StandInScript {
  /** What `getProduct` finds, by product id. */
  prices: Record<string, string>;
  /** How `buy` ends. */
  outcome: BuyOutcome;
  /** What `restore` finds. */
  owned: string[];
  /** What `checkOwnership` finds, by product id: the device's cache, which a purchase or a restore fills. */
  cached: Record<string, Ownership>;
  delayMs: number;
  offline: boolean;
}

/** A store for tests and the preview. Its script can be changed at any time. */
export class BillingStandIn implements Billing {
  readonly script: StandInScript;
  private readonly listeners = new Set<(productId: string) => void>();

  constructor(script: Partial<StandInScript> = {}) {
    this.script = {
      prices: { [PREMIUM_PRODUCT_ID]: '$4.99' },
      outcome: { status: 'success' },
      owned: [],
      cached: {},
      delayMs: 0,
      offline: false,
      ...script,
    };
  }

  async getProduct(productId: string): Promise<StoreProduct> {
    await this.reach();
    const localizedPrice = this.script.prices[productId];
    if (!localizedPrice) throw new Error(`The test store does not sell ${productId}`);
    return { productId, localizedPrice };
  }

  async buy(productId: string): Promise<BuyOutcome> {
    try {
      await this.reach();
    } catch {
      return STORE_UNAVAILABLE;
    }
    if (this.script.outcome.status === 'success') this.record(productId);
    return this.script.outcome;
  }

  async restore(): Promise<string[]> {
    await this.reach();
    this.script.owned.forEach((productId) => this.record(productId));
    return this.script.owned;
  }

  async checkOwnership(productId: string): Promise<Ownership> {
    await this.reach();
    return this.script.cached[productId] ?? 'unknown';
  }

  onPurchase(listener: (productId: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a purchase that was waiting for approval. */
  approve(productId: string = PREMIUM_PRODUCT_ID): void {
    this.record(productId);
    this.listeners.forEach((listener) => listener(productId));
  }

  private record(productId: string): void {
    this.script.owned = [...new Set([...this.script.owned, productId])];
    this.script.cached = { ...this.script.cached, [productId]: 'owned' };
  }

  private async reach(): Promise<void> {
    const { delayMs } = this.script;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (this.script.offline) throw new Error('The test store is offline');
  }
}
