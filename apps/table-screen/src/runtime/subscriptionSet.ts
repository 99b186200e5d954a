/** Returns a function that subscribes to exactly the given ids, and leaves the unchanged subscriptions running. */
export function createSubscriptionSet(subscribeToId: (id: string) => () => void): (ids: string[]) => void {
  const unsubscribeById = new Map<string, () => void>();
  return (ids) => {
    for (const [id, unsubscribe] of unsubscribeById) {
      if (ids.includes(id)) continue;
      unsubscribe();
      unsubscribeById.delete(id);
    }
    for (const id of ids) {
      if (!unsubscribeById.has(id)) unsubscribeById.set(id, subscribeToId(id));
    }
  };
}
