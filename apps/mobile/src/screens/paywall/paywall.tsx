export function Paywall(): null {
  return null;
}
