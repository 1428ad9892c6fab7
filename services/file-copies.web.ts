/** A browser hands files over in memory, so the app holds no copies. */
export function deleteFileCopies(): void {}
