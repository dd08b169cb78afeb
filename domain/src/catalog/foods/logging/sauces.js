export const SAUCES_TABLE = `
Guacamole|guac,smashed avocado|63409010 155 1.9 8.4 14.2 6.5|4:tbsp:60|avocado|
Tzatziki|raita,yogurt dip|11440060 91 5.2 4.1 6 0.2|2:tbsp:30|bowl|dairy
Baba ganoush|eggplant dip|75412030 183 4.8 8.2 15 3.9|2:tbsp:30|bowl|
Queso dip|nacho cheese dip|14620150 143 3.1 11.1 9.5 0.7|2:tbsp:30|bowl|dairy
Spinach and artichoke dip||14620115 329 4.2 5.1 32.8 1.2|4:tbsp:60|bowl|
French onion dip|sour cream and chive dip|12350220 346 2.1 3.9 35.8 0.2|2:tbsp:30|bowl|
Bean dip||41205050 119 5.4 15.9 3.7 4.9|2:tbsp:30|bowl|
Seven-layer dip||41205055 146 5.4 6.7 11.3 2.1|4:tbsp:60|bowl|
Pico de gallo||74402110 17 0.7 3.7 0.1 1.1|2:tbsp:30|tomato|
Tapenade||75510050 282 0.7 4.2 30.1 1.8|1:tbsp:16|olive|
Salsa verde||74402350 38 1.1 6.4 0.9 1.9|2:tbsp:30|jar|
Alfredo sauce||14650160 150 2.1 1.8 15 0|1:serving:65|jar|dairy
Bolognese sauce|meat sauce|27162040 90 5.9 6.5 4.4 1.5|1:serving:130|jar|meat
Vodka sauce||74404090 75 1.1 3.6 6.6 1.3|1:serving:130|jar|
Cheese sauce||14650100 163 3.1 7.9 13.3 0.3|2:tbsp:32|jar|dairy
White sauce|bechamel|13411000 144 3.8 9.2 10.2 0.2|2:tbsp:30|jar|
Hollandaise|bearnaise sauce,hollandaise sauce|81302010 546 5.4 1 58 0|2:tbsp:32|jar|dairy egg
Curry sauce||81312100 95 1.4 5 8.2 1.4|2:tbsp:32|jar|
Garlic sauce|aioli,garlic mayo,toum|81301000 683 1.4 2.9 74 0.3|1:tbsp:16|jar|
Tartar sauce||81302050 211 1 13.3 16.7 0.5|1:tbsp:14|jar|
Burger sauce|fry sauce,chick fil a sauce,spicy mayo|81308100 535 1 7.3 56.2 0.1|1:tbsp:15|jar|
Buffalo sauce||74406060 11 1.2 0.8 0.7 0.6|2:tbsp:32|jar|
Steak sauce|brown sauce,hp sauce,a1 sauce|74406100 95 1.2 22 0.2 1.5|1:tbsp:17|jar|
Cocktail sauce||74406500 128 1.4 28.2 1.1 1.8|2:tbsp:34|jar|
Sweet and sour sauce||91361010 154 0.3 38.2 0 0.1|2:tbsp:32|jar|
Plum sauce|duck sauce,sweet chili sauce|91361050 245 0.4 60.7 0.1 0.6|2:tbsp:32|jar|
Black bean sauce||41205100 168 6.3 17.4 8.4 2.6|1:tbsp:16|jar|
Cranberry sauce||63207110 159 0.9 40.4 0.1 1.1|2:tbsp:35|jar|
Chutney|mango chutney,branston pickle|63409020 246 0.3 60.6 0.1 1|1:tbsp:16|jar|
Pickle relish||75503020 130 0.4 35.1 0.5 1.1|1:tbsp:15|jar|
Horseradish||75503090 48 1.2 11.3 0.7 3.3|1:tsp:5|jar|
Wasabi||75534550 292 2.2 46.1 10.9 6.1|1:tsp:5|jar|
Pickled ginger||75503085 20 0.3 4.8 0.1 2.6|1:tbsp:10|jar|
Yeast extract|marmite,vegemite|75236500 185 23.9 20.4 0.9 6.5|1:tsp:6|jar|
Vinegar|apple cider vinegar|64401000 21 0 0.9 0 0|1:tbsp:15|jar|
Vegan mayonnaise|vegan mayo|83108000 232 0.3 16 19.2 0|1:tbsp:14|jar|
Honey mustard dressing||83105500 464 0.9 23.3 40.8 0.4|2:tbsp:31|jar|honey
Blue cheese dressing||83101000 484 1.4 4.8 51.1 0.4|2:tbsp:31|jar|dairy
Thousand Island dressing|marie rose sauce|83114000 379 1.1 14.6 35.1 0.8|2:tbsp:31|jar|
Italian dressing|balsamic vinaigrette,greek dressing|83106000 240 0.4 12.1 21.1 0|2:tbsp:29|jar|
French dressing||83104000 419 0.9 18.8 39.1 2.4|2:tbsp:31|jar|
Sesame dressing||83112990 443 3.1 8.6 45.2 1|2:tbsp:29|jar|sesame
Light ranch dressing||83205560 160 1.5 7 14 0|2:tbsp:30|jar|
Salad cream|miracle whip|83110000 250 0.7 14.8 21.6 0|1:tbsp:15|jar|
Cashew butter||42201000 609 12.1 30.3 53 3|1:tbsp:16|jar|treeNut
Marmalade||91404000 246 0.3 66.3 0 0.7|1:tbsp:20|jar|
Pancake syrup|golden syrup|91300100 265 0 69.6 0.1 0|2:tbsp:40|jar|
Chocolate syrup|chocolate sauce|91301080 269 0 67.2 0 0|2:tbsp:40|jar|
Caramel sauce||91304010 216 1.2 57 0 0|2:tbsp:40|jar|
Dulce de leche||13252200 315 6.8 55.4 7.3 0|1:tbsp:19|jar|dairy
Icing|frosting|91305020 418 0 67.9 16.2 0|2:tbsp:36|jar|
Coffee syrup|simple syrup,vanilla syrup|91301100 184 0 45.6 0.1 0|1:tbsp:20|jar|
Agave syrup||91302020 310 0.1 76.4 0.5 0.2|1:tbsp:20|jar|
Molasses|treacle|91303000 290 0 74.7 0.1 0|1:tbsp:20|jar|
Brown sugar|jaggery|91102010 380 0.1 98.1 0 0|1:tsp:4|spoon|
Sweetener|stevia,splenda|91108000 0 0 100 0 0|1:packet:1|spoon|
Peanut oil|groundnut oil|82105000 900 0 0 100 0|1:tbsp:14|spoon|peanut
Lard||81202000 902 0 0 100 0|1:tbsp:12|spoon|meat pork
Light butter||81101520 499 3.3 0 55.1 0|1:tbsp:14|butter|dairy
Wheat germ||57412000 382 29.1 49.6 10.7 15.1|1:tbsp:7|grain|gluten
Salt||02047 0 0 0 0 0|1:tsp:6|spoon|
Black pepper||02030 251 10.4 64 3.3 25.3|1:tsp:2|spoon|
Cinnamon||02010 247 4 80.6 1.2 53.1|1:tsp:3|spoon|
`;
