export const SNACKS_TABLE = `
Snickers||19155 491 7.5 61.5 23.9 2.3|1:bar:52|chocolate|dairy peanut
Kit Kat|chocolate wafer bar|19109 518 6.5 64.6 26 1|1:bar:42|chocolate|dairy
Twix|caramel biscuit bar|19160 502 4.9 64.8 24.9 1.1|2:finger:50|chocolate|dairy
Chocolate nougat bar|mars bar,milky way,3 musketeers|91705510 446 3.3 74.5 15 1.2|1:bar:51|chocolate|dairy
Chocolate coconut bar|bounty,mounds,almond joy,cherry ripe|91705470 500 5.4 56.9 27.8 4.1|1:bar:57|chocolate|dairy
Chocolate caramels|rolo,caramello,milk duds|91705450 474 6.4 66.4 21 2|1:pack:48|chocolate|dairy
Peanut butter cups|reeses|91705530 487 7.8 64.1 24.7 2.8|2:piece:42|chocolate|dairy peanut
Chocolate candies, like M&M's|m&ms,smarties,mini eggs,candy-coated chocolates|91746100 492 4.3 71.2 21.1 2.8|1:pack:48|chocolate|dairy
Candy-coated chocolate peanuts|peanut m&ms|91746110 506 11 60.2 25.4 3.4|1:pack:49|chocolate|dairy peanut
Milk chocolate with nuts|toblerone,ferrero rocher|91705015 545 11 51.8 33.7 4.4|1:bar:45|chocolate|dairy
Crispy chocolate|crunch bar,maltesers|91705020 511 7.6 59.7 29.4 3.3|1:bar:45|chocolate|dairy
Filled chocolates|chocolate truffles,pralines,creme egg|91705480 366 2.2 80.4 9.3 2.1|3:piece:39|chocolate|dairy
White chocolate|milkybar|91705400 539 5.9 59.2 32.1 0.2|1:bar:45|chocolate|dairy
Fudge||91705440 396 1.7 79.4 7.9 0.8|1:piece:20|chocolate|dairy
Dark chocolate with nuts||91705315 560 8.3 52.2 36.3 7.9|1:bar:45|chocolate|
Chocolate chips||91705200 480 4.2 63.9 30 5.9|1:tbsp:15|chocolate|
Chocolate almonds||91701010 560 13 44 38.8 6.4|1:handful:30|chocolate|treeNut
Chocolate raisins|raisinets|91705550 390 4.1 68.4 14.8 3.1|1:handful:30|chocolate|
Fruit chews|skittles,starburst|91745110 400 0.1 94.4 2.3 0|1:handful:40|candy|
Licorice|liquorice,twizzlers|91721000 396 0 98.9 0 0.1|1:handful:40|candy|
Marshmallows||91723000 318 1.8 81.3 0.2 0.1|4:piece:28|candy|
Toffee|caramels|91723030 384 3.1 82.4 5.7 0|3:piece:30|candy|
Hard candy|boiled sweets,jolly rancher|91745025 394 0 98 0.2 0|1:piece:6|candy|
Lollipop|chupa chups|91745030 394 0 98 0.2 0|1:lollipop:12|candy|
Mints|tic tac,mentos|91745000 394 0 98.3 0.1 0|3:piece:6|candy|
Fruit leather|fruit roll up|91746350 371 0.1 85.8 3 0|1:piece:15|candy|
Cotton candy|candy floss,fairy floss|91745050 401 0 99.6 0.3 0|1:serving:30|candy|
Chewing gum||91801000 360 0 96.7 0.3 2.4|1:piece:3|candy|
Peanut brittle|chikki|91733000 486 7.6 71.2 19 2.5|1:piece:30|candy|peanut
Halva|halvah|19117 469 12.5 60.5 21.5 4.5|1:piece:30|candy|sesame
Crunchy oat bar|nature valley|53710906 471 10.1 64.4 19.8 5.3|2:bar:42|grain|
Chewy granola bar|quaker chewy,muesli bar|53711000 418 5.7 70.2 16.6 3.8|1:bar:24|grain|
Fruit and nut bar|kind bar,larabar,nakd bar|53710810 502 13.9 43.7 32.3 5.8|1:bar:40|grain|
Fruit-filled cereal bar|nutri grain bar|53710500 365 4.2 67.6 8.7 3|1:bar:37|grain|
High-fiber bar|fiber one|53710400 389 5 69.8 10 22.5|1:bar:40|grain|
Chocolate-coated granola bar||53714200 480 7.5 65 20.4 3.2|1:bar:35|grain|
Breakfast biscuits|belvita|54103000 427 7.1 71 15.1 7.3|4:biscuit:50|cookie|gluten
Ritz crackers|jatz,tuc,butter crackers|54301030 510 6.6 61.3 26.4 2.3|5:cracker:16|grain|gluten
Cheese crackers|cheez it,goldfish crackers,mini cheddars,shapes|54304005 489 10.9 59.4 22.7 2.3|1:handful:30|grain|dairy gluten
Triscuit|woven wheat crackers|54337020 441 8.9 70.1 15.3 8.6|6:cracker:28|grain|gluten
Wheat Thins|thin wheat crackers|54338010 441 8.9 70.1 15.3 8.6|1:handful:30|grain|gluten
Water crackers|cream crackers|54336000 384 7.1 72.8 7.1 7.1|4:cracker:16|grain|gluten
Peanut butter crackers||54328100 494 11.5 58.4 24.5 2.3|1:pack:39|grain|gluten peanut
Matzo||54307000 395 10 83.7 1.4 3|1:sheet:28|grain|gluten
Pita chips||54402700 457 11.8 68.3 15.2 3.8|1:handful:30|grain|gluten
Snack mix|chex mix|54420220 417 8.7 72.2 10.3 4.6|1:handful:30|grain|gluten
Oatcakes||54102050 455 7.3 70.7 16.4 6.9|2:oatcake:22|grain|
Rice crackers|sakata|54319000 416 10 82.6 5 0|1:handful:30|grain|
Chocolate pretzels||54408200 467 7 70.1 17.6 3.5|1:handful:30|pretzel|gluten
Peanut butter pretzels||54408310 454 14 60.8 19 3.9|1:handful:30|pretzel|gluten peanut
Doritos|nacho cheese tortilla chips|54401110 519 7.4 60.8 27.4 5.1|1:small bag:28|corn|dairy
Spicy tortilla chips|takis|54401085 519 7.4 60.8 27.4 5.1|1:small bag:28|corn|
Cheetos|wotsits,twisties,kurkure,cheese puffs|54401081 567 5.5 54.5 36.5 0.8|1:small bag:28|corn|dairy
Corn chips|fritos|54401031 539 6.2 57.3 33.4 4|1:small bag:28|corn|
Multigrain chips|sun chips|54420210 491 8 67.3 21.1 8.8|1:small bag:28|grain|
Toasted corn|corn nuts|54401011 446 8.5 71.9 15.6 6.9|1:small bag:28|corn|
Stacked potato crisps, like Pringles|pringles|71200300 543 4.6 55.2 35.2 2.9|1:serving:28|potato|
Barbecue potato chips||71200110 487 6.5 55.9 31.1 3.8|1:small bag:28|potato|
Sour cream and onion chips|cheese and onion crisps|71200120 487 6.5 55.9 31.1 3.8|1:small bag:28|potato|dairy
Salt and vinegar chips|salt and vinegar crisps|71200140 487 6.5 55.9 31.1 3.8|1:small bag:28|potato|
Baked potato chips||71200400 469 5 71.4 18.2 4.8|1:small bag:28|potato|
Vegetable chips|veggie straws|71220000 495 4.7 59.2 26.6 7.8|1:small bag:28|carrot|
Plantain chips||71905410 531 2.3 63.8 29.6 3.5|1:small bag:28|banana|
Lentil or bean chips||41310900 448 14.6 53.1 21.6 9.7|1:small bag:28|beans|
Pork rinds|pork scratchings,chicharrones,crackling|22709010 544 61.3 0 31.3 0|1:small bag:28|meat|meat pork
Prawn crackers||54406200 426 7.1 59.1 17.9 5.6|1:small bag:28|shrimp|shellfish
Wasabi peas||41304000 432 14.1 62.2 14.1 3.8|1:handful:30|peas|
Cinema popcorn with butter|movie popcorn|54403005 656 5 31.6 58.8 5.4|1:tub:130|popcorn|
Microwave popcorn||54403056 518 9.1 55 30.6 10.2|1:bag:85,1:cup:14|popcorn|
Kettle corn|sweet and salty popcorn|54403089 531 5.5 61 30.2 6.1|1:small bag:28|popcorn|
Caramel popcorn|toffee popcorn|54403110 428 3.8 78.5 12.7 5.2|1:small bag:28|popcorn|
Salted peanuts|roasted peanuts|42111100 599 28 15.3 52.5 9.4|1:handful:28|peanuts|peanut
Honey-roasted peanuts||42111500 574 20.7 30 45.2 7.1|1:handful:28|peanuts|honey peanut
Salted almonds|roasted almonds|42101110 601 20.1 20.2 53.4 10.5|1:handful:28|nut|treeNut
Chestnuts||42105000 245 3.2 53 2.2 5.1|5:chestnut:42|nut|treeNut
Trail mix with chocolate|scroggin|42501500 503 11.7 48.3 32.3 5.9|1:handful:40|nut|
Mixed seeds||43107000 580 22 21.7 49.6 10|1:tbsp:9|seedling|
`;
