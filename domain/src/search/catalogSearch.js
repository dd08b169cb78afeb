import Fuse from 'fuse.js';

/** Returns `searchCatalog(query)` over the `name` and `aliases` of `entries`, best match first. */
export function createCatalogSearch(entries) {
  const fuse = new Fuse(entries, {
    keys: ['name', 'aliases'],
    threshold: 0.35,
    ignoreDiacritics: true,
  });
  return (query) => fuse.search(query).map((result) => result.item);
}
