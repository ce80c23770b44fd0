/** Hears a browser's keyboard; `onKey` returns true for a key that it used. Phones are played by touch. */
export function useKeys(_onKey: (key: string) => boolean): void {}
