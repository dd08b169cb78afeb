// A plate is a meal that is ordered by one name and logged as several foods. Each line has its names,
// then a query for each of its foods.
const PLATE_TABLE = `
beans on toast|baked beans,white bread
burger and fries,burger and chips|hamburger,french fries
curry chips|french fries,curry sauce
fish and chips,cod and chips|battered fish,french fries
full irish,full irish breakfast,full english,full english breakfast,fry up|back bacon,pork sausage,fried egg,black pudding,baked beans,white bread
katsu curry,chicken katsu curry|chicken katsu,curry sauce,white rice
roast dinner,sunday roast,carvery|roast beef with gravy,roast potatoes,carrots cooked
spice bag|chicken tenders,french fries
`;

const FOOD_QUERIES_BY_NAME = new Map(
  PLATE_TABLE.trim()
    .split('\n')
    .flatMap((line) => {
      const [names, foodQueries] = line.split('|');
      return names.split(',').map((name) => [name, foodQueries.split(',')]);
    }),
);

/** Returns a query for each food of the plate that `query` names, which is none for any other. */
export function listPlateQueries(query) {
  return FOOD_QUERIES_BY_NAME.get(query.trim().toLowerCase().replace('&', 'and')) ?? [];
}
