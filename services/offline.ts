/** An installed phone app holds all of its files already. */
export function keepOffline(): void {}
