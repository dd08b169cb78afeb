const PLACEHOLDER = '<replaced>';
const NESTING_DEPTH = 20_000;

// JSON texts, because the nested one is too deep for JSON.stringify.
const REPLACEMENTS = [
  'null',
  'true',
  '-5',
  '1e999',
  '""',
  '"a\\u0000b"',
  '"\\ud800"',
  '"2027-02-30"',
  '"constructor"',
  JSON.stringify('x'.repeat(20_000)),
  '{}',
  '[null]',
  `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`,
];

/** Returns a copy of `value` for each of its nodes, with `replacement` in that node's position. */
function replaceEachNode(value, replacement) {
  if (Array.isArray(value)) {
    const [firstItem, ...otherItems] = value;
    return [
      replacement,
      ...replaceEachNode(firstItem, replacement).map((item) => [item, ...otherItems]),
    ];
  }
  if (typeof value !== 'object' || value === null) return [replacement];
  const copies = Object.keys(value).flatMap((key) =>
    replaceEachNode(value[key], replacement).map((child) => ({ ...value, [key]: child })),
  );
  return [replacement, ...copies];
}

/** Returns JSON texts of `value`, each with one node missing or replaced by a malformed value. */
export function listMalformedTexts(value) {
  const templates = replaceEachNode(value, PLACEHOLDER).map((copy) => JSON.stringify(copy));
  return [
    ...replaceEachNode(value, undefined).map((copy) => JSON.stringify(copy ?? null)),
    ...templates.flatMap((template) =>
      REPLACEMENTS.map((text) => template.replace(`"${PLACEHOLDER}"`, text)),
    ),
  ];
}
