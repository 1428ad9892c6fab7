/** On phones Skia is linked into the app. */
export async function loadSkia(): Promise<void> {}
