/** Calls the async `runAction(index)` `count` times at once, and resolves to the results. */
export function repeatInParallel(count, runAction) {
  return Promise.all(Array.from({ length: count }, (_, index) => runAction(index)));
}
