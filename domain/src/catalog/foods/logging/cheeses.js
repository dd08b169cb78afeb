export const CHEESES_TABLE = `
American cheese|processed cheese,kraft singles,cheese slice|14410110 340 16.8 7.2 27.2 0|1:slice:21|cheese|dairy
String cheese|cheese stick,cheestring|14107030 296 23.7 4.4 20.4 0|1:stick:28|cheese|dairy
Reduced-fat cheddar|light cheese|14104110 316 27.4 2.7 20.4 0|1:slice:21|cheese|dairy
Provolone|provolone cheese|14108400 357 23.4 2.5 28.1 0|1:slice:21|cheese|dairy
Monterey Jack|pepper jack cheese|14106200 392 22.6 1.9 32.6 0|1:slice:21|cheese|dairy
Colby Jack|colby cheese|14104250 393 23.2 2.2 32.4 0|1:slice:21|cheese|dairy
Muenster|havarti cheese|14107200 368 23.4 1.1 30 0|1:slice:21|cheese|dairy
Gruyere|comte,gruyere cheese|14105200 413 29.8 0.4 32.3 0|1:slice:28|cheese|dairy
Camembert|camembert cheese|14103010 300 19.8 0.5 24.3 0|1:wedge:38|cheese|dairy
Shredded cheese blend|grated cheese,mexican cheese|14120010 362 21.9 2.4 29.3 0|1:handful:28|cheese|dairy
Queso fresco or halloumi|queso fresco,halloumi|14133000 298 18.9 3 23.4 0|1:serving:28|cheese|dairy
Cotija||14134000 351 23.8 2.7 27.2 0|1:tbsp:7|cheese|dairy
Paneer|paneer cheese|14110050 299 15.9 22.5 15.5 0|1:serving:100|cheese|dairy
Cheese spread|laughing cow,dairylea,velveeta|14420100 290 16.4 8.7 21.2 0|1:tbsp:15|cheese|dairy
Mozzarella sticks||14660200 325 14.8 25.1 18.3 2|4:stick:114|cheese|dairy
Cheese fondue||14630100 276 19.3 1.9 21.2 0|1:serving:110|cheese|dairy
Whipped cream||12140000 346 1.9 9.5 33.5 0|2:tbsp:10|bowl|dairy
Coffee creamer|coffee mate|12210200 136 1 11.4 10 0|1:tbsp:15|milk|
Flavored coffee creamer|french vanilla creamer|12210210 251 0.7 35.1 13.5 1.1|1:tbsp:15|milk|
Condensed milk||11220000 321 7.9 54.4 8.7 0|1:tbsp:19|milk|dairy
Evaporated milk||11211050 134 6.8 10 7.6 0|1:tbsp:16|milk|dairy
`;
