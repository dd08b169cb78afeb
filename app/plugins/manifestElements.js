/** Returns `elements` with `element` in place of one of its name, which an earlier prebuild may have left. */
export function upsertElement(elements = [], element) {
  const name = element.$['android:name'];
  return [...elements.filter(({ $ }) => $['android:name'] !== name), element];
}
