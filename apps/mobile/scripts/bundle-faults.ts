const NOT_FOR_PLAYERS = /^\/apps\/mobile\/(dev|test|e2e|bench|scripts|(.+\/)?__tests__)\//;
const STORE_BILLING = /^\/apps\/mobile\/store-billing\//;

/** What makes a bundle of these sources unfit for the stores. */
export function bundleFaults(sources: string[]): string[] {
  const faults = sources.filter((source) => NOT_FOR_PLAYERS.test(source)).map((source) => `holds ${source}`);
  if (!sources.some((source) => STORE_BILLING.test(source))) faults.push('lacks store-billing');
  return faults;
}
