import type { Billing } from '@/services/billing';

export function testStoreFor(_mode: string | null): Billing {
  return {
    getProduct: async (productId) => ({ productId, localizedPrice: '$4.99' }),
    buy: async () => ({ status: 'success' }),
    restore: async () => [],
  };
}
