import type { haptics as phoneHaptics } from './haptics';

// Browsers offer only a coarse buzz, and complain when it comes without a tap.
const still = (): void => {};

export const haptics: typeof phoneHaptics = { tap: still, success: still, error: still };
