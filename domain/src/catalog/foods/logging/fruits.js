export const FRUITS_TABLE = `
Mixed berries|berries|63200100 44 0.7 9.9 0.2 2|1:cup:150|blueberries|
Frozen berries||63200110 52 0.8 12.5 0.3 4.1|1:cup:150|blueberries|
Fruit salad|fruit cup,mixed fruit,fruit|63311050 56 0.7 13.5 0.2 1.7|1:cup:150|bowl|
Dragon fruit|pitaya|63116010 68 0.7 16.2 0.2 1.8|1:cup:180|plant|
Star fruit|carambola|63109700 31 1 6.7 0.3 2.8|1:fruit:90|plant|
Jackfruit||09144 95 1.7 23.2 0.6 1.5|1:cup:165|plant|
Cranberries||63207010 46 0.5 12 0.1 3.6|1:cup:100|plant|
Rhubarb, stewed||63147110 73 0.8 17.4 0.2 1.6|1:cup:240|plant|
Kumquat||61110010 71 1.9 15.9 0.9 6.5|5:kumquat:95|orange|
Asian pear|nashi|63137050 42 0.5 10.7 0.2 3.6|1:pear:275|pear|
Baked apple|stewed apple|63101310 113 0.3 22.7 3.1 2.5|1:apple:210|apple|
Mixed dried fruit||62101050 298 2.3 78.6 0.6 4.8|1:handful:40|plant|
Dried mango||62114050 319 2.5 78.6 1.2 2.4|1:handful:40|mango|
Dried apple||62101100 243 0.9 65.9 0.3 8.7|1:handful:40|apple|
Dried cherries||62106000 333 1.2 80.5 0.7 2.5|1:handful:40|cherries|
Dried pineapple||62120100 347 1.2 84.1 0.7 2.4|1:handful:40|pineapple|
Banana chips||62107200 519 2.3 58.4 33.6 7.7|1:handful:30|banana|
Coconut, fresh||42106000 354 3.3 15.2 33.5 9|1:piece:45|coconut|
`;
