/** `require.context` ignores platform extensions, so preloading would evaluate the phone's modules. */
export function Preloader(): null {
  return null;
}
