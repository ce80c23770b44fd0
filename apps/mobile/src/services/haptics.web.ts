/** The preview has no haptics: browsers log an error for a vibration before the first touch. */
export function playHaptic(): void {}
