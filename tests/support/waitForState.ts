/** Resolves to the first state of `store`, current or future, that satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    checkState(store.getState());
  });
}
