/** Returns whether a missing, extra or wrong character, or two exchanged ones, is all that differs. */
export function isOneEditApart(first, second) {
  if (first === second || Math.abs(first.length - second.length) > 1) return false;

  let index = 0;
  while (first[index] === second[index]) index += 1;
  const isRestEqual = (firstOffset, secondOffset) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];

  return (
    isRestEqual(0, 1) ||
    isRestEqual(1, 0) ||
    isRestEqual(1, 1) ||
    (isTransposed && isRestEqual(2, 2))
  );
}
