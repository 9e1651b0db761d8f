/**
 * The background task. It uses the session of `authStore`, opening it if the task started the process,
 * so that the task and the screens share one database connection. Resolves with whether nothing is left to retry.
 */
export async function uploadInBackground(authStore) {
  // A sign-in stays pending for as long as its browser is open.
  if (authStore.getState().phase === "signingIn") return true;

  await authStore.getState().restoreSession();
  const { phase, session } = authStore.getState();
  if (session === null) return phase !== "storageError";

  const { sync } = session.stores;
  const hasQueuedItems = () => sync.getState().items.some(({ state }) => state === "queued");
  if (hasQueuedItems()) await sync.getState().syncNow();
  return !hasQueuedItems();
}
