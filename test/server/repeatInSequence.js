/** Calls the async `runAction(index)` `count` times, one after another. */
export async function repeatInSequence(count, runAction) {
  for (let index = 0; index < count; index += 1) await runAction(index);
}
