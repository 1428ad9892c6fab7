/** Has the browser keep the whole app. Only a built app on a secure origin has a service worker. */
export function keepOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // The app runs without it, and the next visit tries again.
  navigator.serviceWorker.register('/sw.js').catch(console.warn);
}
