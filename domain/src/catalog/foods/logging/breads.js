export const BREADS_TABLE = `
White toast||51101010 293 10.4 54.1 3.9 2.5|1:slice:25|bread|gluten
Raisin bread|cinnamon raisin toast,fruit loaf,malt loaf|51129010 270 8.8 52.2 3.3 2.5|1:slice:28|bread|gluten
Sprouted bread|ezekiel bread|51300300 188 13.2 33.9 0 5.3|1:slice:34|bread|gluten
Challah||51119010 287 9.5 47.8 6 2.3|1:slice:31|bread|gluten
Brioche|brioche bun|51167000 427 9 36.3 27.5 1.5|1:slice:40,1:bun:70|bread|gluten
Soda bread|damper|52408000 301 6.5 51.1 9 2.3|1:slice:74|bread|gluten
Gluten-free bread||51808000 248 4.3 45.8 5.2 4.3|1:slice:28|bread|
Cornbread||52201000 330 6.6 54.5 9.6 2.3|1:piece:60|bread|
Pumpkin bread||52404060 305 5 43.2 12.9 1.4|1:slice:60|bread|gluten
Zucchini bread||52407000 306 5 42.6 13.1 0.9|1:slice:40|bread|gluten
Ciabatta|italian bread|51109010 259 9.5 48.1 2.7 2.1|1:roll:90,1:slice:31|baguette|gluten
Focaccia||51108010 249 8.8 35.8 7.9 1.8|1:piece:57|flatbread|gluten
Garlic bread||51121015 349 8.3 41.6 16.6 2.5|2:slice:79|baguette|gluten
Bruschetta||51136000 171 4.3 21.3 7.6 1.5|2:piece:86|baguette|gluten
Soft breadstick|dough balls|51184210 342 12.2 44.4 12.8 2.4|1:breadstick:50|baguette|gluten
Dinner roll|bap,pav|51150000 279 9.8 50.1 3.9 1.8|1:roll:43|bread|gluten
Crusty roll|kaiser roll|51153000 293 9.9 52.7 4.3 2.3|1:roll:56|bread|gluten
Whole-wheat roll||51320500 273 8.6 46 6.3 3.8|1:roll:43|bread|gluten
Sub roll|hoagie roll|51157000 279 9.8 50.1 3.9 1.8|1:roll:106|baguette|gluten
Hot dog bun||51154010 267 9.4 49.2 3.6 2.3|1:bun:45|bread|gluten
White pita||51109100 275 9.1 55.7 1.2 2.2|1:pita:57|flatbread|gluten
Whole-wheat tortilla|whole wheat wrap,wholemeal wrap|52215260 310 9.8 45.9 9.8 9.8|1:tortilla:56|flatbread|gluten
Taco shell|tostada|52215300 476 6.4 63.5 21.8 6.7|2:shell:26|taco|
Injera||51807000 93 2.5 19.4 0.7 2.8|1:piece:127|flatbread|
Cinnamon raisin bagel||51180030 268 9.8 55.1 1.2 1.9|1:bagel:105|bagel|gluten
Blueberry bagel||51180080 243 9.6 48.4 1.2 1.7|1:bagel:105|bagel|gluten
Whole-wheat bagel||51301750 250 10.2 48.9 1.5 4.1|1:bagel:105|bagel|gluten
Crumpet||51186010 227 8.9 44.2 1.7 3.5|1:crumpet:55|bread|gluten
Whole-wheat English muffin||51303030 223 8.7 44.8 2 4.6|1:muffin:58|bread|gluten
Buttermilk biscuit||52103000 370 7.1 42.8 18.9 2.5|1:biscuit:70|bread|dairy gluten
Scone||52105100 382 6.7 48.1 18.4 1.2|1:scone:70|bread|gluten
Fruit scone|blueberry scone|52105200 374 6.3 51.2 16.5 1.5|1:scone:70|bread|gluten
Yorkshire pudding|popover|52311010 268 11.1 35.3 9.2 1.1|1:piece:31|bread|gluten
Hush puppies||52209010 296 6.2 40.2 13.2 2.9|3:piece:66|falafel|
Croutons||51185000 465 10.8 63.5 18.3 5|1:handful:10|bread|gluten
Soft pretzel||54408400 345 8 69.4 4 1.7|1:pretzel:120|pretzel|gluten
Muffin||52301000 375 4.5 53 16.1 1.1|1:muffin:130|cupcake|gluten
Chocolate chip muffin||52302500 402 5.8 55.4 19 1.8|1:muffin:130|cupcake|gluten
Chocolate muffin||52302600 395 6.5 50.9 18.8 1.9|1:muffin:130|cupcake|gluten
Bran muffin||52304010 208 6.3 38.7 5 2.2|1:muffin:130|cupcake|gluten
Banana or apple muffin|banana nut muffin|52302010 375 4.5 53 16.1 1.1|1:muffin:130|cupcake|gluten
Corn muffin||52206010 305 5.9 51 8.4 3.4|1:muffin:113|cupcake|gluten
Chocolate croissant|pain au chocolat|51166200 421 7.4 49.4 22.8 3.3|1:croissant:70|croissant|gluten
Cheese croissant||51166100 414 9.2 47 20.9 2.6|1:croissant:70|croissant|dairy gluten
Cinnamon roll|cinnamon bun,cinnabon,cinnamon scroll|51160110 452 4.5 48.6 26.6 1.2|1:roll:90|croissant|gluten
Sweet bun|hot cross bun,teacake|51160000 321 10 53.6 7.4 3.1|1:bun:70|bread|gluten
Concha|pan dulce|51161270 374 8.7 56.4 12.8 2.1|1:piece:93|bread|gluten
Fruit Danish|pain aux raisins|53510100 371 5.4 47.8 18.5 1.9|1:pastry:70|croissant|gluten
Cheese Danish||53511000 374 8 37.2 21.9 1|1:pastry:70|croissant|dairy gluten
Fruit turnover|apple turnover|53450000 316 3 42.6 16.1 2.6|1:pastry:75|dumpling|gluten
Apple strudel||53440000 281 2 37.2 14.1 0.8|1:slice:125|pie|gluten
Toaster pastry|pop tart|53530000 385 4 71.8 9 1.8|1:pastry:52|plate|gluten
Eclair|cream puff,profiteroles|53420200 334 4.4 37.4 18.5 0.9|1:pastry:70|plate|dairy egg gluten
Custard pastry|vanilla slice,pastel de nata,mille feuille|53452420 410 5.7 30.1 29.7 0.8|1:pastry:70|croissant|dairy gluten
Cannoli||53452200 267 7.5 35.1 10.9 0.8|1:pastry:70|plate|dairy gluten
Baklava||53441110 440 6.6 37.5 29.3 2.5|1:piece:50|plate|gluten treeNut
Glazed doughnut|krispy kreme|53521110 421 6.1 47.9 22.7 2.1|1:doughnut:60|doughnut|gluten
Chocolate-iced doughnut||53521130 416 5.1 51 21.7 1.9|1:doughnut:75|doughnut|gluten
Jam doughnut|jelly doughnut|53521140 390 4.9 52.3 18.2 1.9|1:doughnut:80|doughnut|gluten
Custard doughnut|boston cream doughnut|53521230 368 4.5 46.2 18.7 1.6|1:doughnut:90|doughnut|dairy gluten
Doughnut holes|munchkins,timbits|53520170 426 5.5 49.5 22.9 1.8|4:piece:60|doughnut|gluten
Churros||53520200 419 6 48.9 22.2 2.6|2:churro:90|plate|gluten
Beignet||53520510 417 5.5 53.7 20.2 1.9|1:piece:45|doughnut|gluten
`;
