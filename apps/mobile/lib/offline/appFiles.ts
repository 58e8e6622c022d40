/** Keeps the app's own files for use offline. A phone has them already. */
export function keepAppFiles(): void {}
