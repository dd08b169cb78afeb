export const BREAKFASTS_TABLE = `
Oatmeal with milk|porridge with milk,overnight oats,bircher muesli|56203066 116 5.6 16.2 3.2 1.7|1:bowl:240|bowl|dairy
Oatmeal with plant milk|porridge with almond milk,porridge with oat milk|56203076 95 3.4 14.4 2.7 1.8|1:bowl:240|bowl|
Instant oatmeal, maple|quaker instant oats,golden syrup porridge|56203130 102 2.4 20.2 1.2 1.9|1:bowl:240|bowl|
Instant oatmeal, fruit|apple cinnamon oatmeal|56203155 100 2.3 20.1 1.2 1.9|1:bowl:240|bowl|
Grits||56201051 58 1.2 12.4 0.3 0.7|1:bowl:240|bowl|
Cheese grits||56201091 97 3.6 11.5 3.9 0.7|1:bowl:240|bowl|dairy
Polenta, cooked|polenta,cornmeal porridge,pap|56201515 71 1.1 12.2 1.8 0.6|1:cup:240|bowl|
Semolina porridge|cream of wheat,farina|56206990 65 1.4 10.4 1.8 0.5|1:bowl:240|bowl|gluten
Whole-wheat porridge|dalia|56207200 47 1.6 10.4 0.3 1.3|1:bowl:240|bowl|gluten
Cream of rice||56205050 69 1.2 15.3 0.1 0.1|1:bowl:240|bowl|
Congee|rice porridge,jook|56205101 39 0.8 8.4 0.1 0.1|1:bowl:255|bowl|
Congee with meat|chicken congee|58157300 58 4.3 7 1.3 0.1|1:bowl:380|bowl|meat
Oat rings, like Cheerios|cheerios,oat rings cereal|57123000 374 12.4 67.9 6.2 10.5|1:bowl:40,1:cup:30|bowl|
Honey nut rings cereal|honey nut cheerios|57241000 385 8.6 76 5.4 7.6|1:bowl:40,1:cup:40|bowl|honey
Frosted corn flakes|frosted flakes,frosties,crunchy nut|57348000 375 4.8 84.7 1.3 2.6|1:bowl:40,1:cup:40|bowl|
Crisped rice, like Rice Krispies|rice krispies,rice bubbles,crisped rice cereal|57151000 358 7 79.8 1.2 0.4|1:bowl:40,1:cup:25|bowl|
Chocolate rice cereal|coco pops,cocoa krispies,cocoa pebbles|57126000 380 5.3 81.8 4.2 1.4|1:bowl:40,1:cup:40|bowl|
Chocolate puffs cereal|cocoa puffs,chocos,nesquik cereal|57124200 388 5.4 81 5 5|1:bowl:40,1:cup:35|bowl|
Fruit rings cereal|froot loops,fruit loops,apple jacks|57221700 383 5.1 82.2 3.2 5.4|1:bowl:40,1:cup:30|bowl|
Cinnamon squares cereal|cinnamon toast crunch|57125000 414 5.9 75.2 9.9 5.1|1:bowl:40,1:cup:40|bowl|
Marshmallow oat cereal|lucky charms|57305150 372 8.2 76.6 4.1 6.1|1:bowl:40,1:cup:35|bowl|
Sweet corn and oat cereal|capn crunch,captain crunch|57119000 398 4.3 82.1 5.5 2.7|1:bowl:40,1:cup:35|bowl|
Rice and wheat flakes, like Special K|special k|57344000 356 19 68 1.6 3.2|1:bowl:40,1:cup:35|bowl|gluten
Raisin bran|sultana bran,fruit n fibre|57329000 353 8.1 78.7 1.2 12.4|1:bowl:40,1:cup:60|bowl|gluten
Frosted shredded wheat|frosted mini wheats|57214000 367 9.5 78.9 1.4 10.3|1:bowl:40,1:cup:50|bowl|gluten
Oat clusters cereal|honey bunches of oats|57237100 392 7.4 76.2 6.1 4.6|1:bowl:40,1:cup:45|bowl|
Rice squares cereal|chex|57336000 357 7 77.4 2.2 5.4|1:bowl:40,1:cup:30|bowl|
Wheat squares cereal|shreddies|57411000 356 10.5 75 1.5 13.5|1:bowl:40,1:cup:60|bowl|gluten
Wheat biscuits, like Weetabix|weetabix,weet bix,wheaties,whole-wheat cereal biscuits|57418000 359 10.1 76.3 1.5 10.4|2:biscuit:38|bowl|gluten
Multigrain cereal|kashi,grape nuts|57301600 373 11.6 74 3.6 14.6|1:bowl:40,1:cup:50|bowl|
Puffed rice or wheat|murmura|57416000 357 9.5 77.2 1.7 8.7|1:cup:15|bowl|gluten
Yogurt parfait|yogurt with granola|11446000 104 5.2 16.1 2.2 1.3|1:tub:150|bowl|dairy
Greek yogurt, low-fat|fage|11411410 67 10.2 3.6 1.4 0|1:tub:150|bowl|dairy
Greek yogurt with fruit|chobani,oikos,strawberry greek yogurt,blueberry greek yogurt|11434010 91 9.1 10.8 1.3 0.1|1:tub:150|bowl|dairy
Vanilla Greek yogurt|protein yogurt|11435030 73 9.2 8.2 0.3 0|1:tub:150|bowl|dairy
Vanilla yogurt||11434200 82 4.5 13 1.4 0|1:tub:150|bowl|dairy
Cottage cheese with fruit||14202010 74 9.4 4.9 2 0.2|1:tub:150|bowl|dairy
Soy yogurt|alpro,vegan yogurt|41420380 90 4.8 12.3 2.6 0.9|1:tub:150|bowl|soy
Coconut yogurt||42401100 108 2.4 12.9 5.6 1.2|1:tub:150|bowl|
Almond yogurt||42401200 128 3 13 7 1.5|1:tub:150|bowl|treeNut
Cheese omelet|scrambled eggs with cheese|32130170 171 13.4 1.5 12.3 0|1:omelet:150|friedEgg|dairy egg
Ham and cheese omelet|denver omelet,western omelet|32130370 177 14 1.5 12.8 0|1:omelet:180|friedEgg|meat pork dairy egg
Vegetable omelet|masala omelet,egg bhurji,mushroom omelet,spinach omelet|32130410 127 10.9 1.6 8.7 0.2|1:omelet:160|friedEgg|egg
Frittata|egg bites,egg muffins|32130610 154 12 1.9 10.9 0.2|1:slice:160|friedEgg|egg
Spanish omelet|tortilla espanola|32131210 134 11 3.1 8.7 0.3|1:slice:140|friedEgg|egg
Egg white omelet||32400300 92 9.1 2.5 5.1 0.2|1:omelet:150|friedEgg|egg
Bacon or ham omelet|scrambled eggs with bacon|32130270 157 13.5 1 11 0|1:omelet:160|friedEgg|meat pork egg
Eggs Benedict|eggs benny|32101500 288 13.8 8.5 22.1 0.6|2:egg:310|friedEgg|egg
Huevos rancheros|shakshuka|32105180 121 6.7 8.8 6.7 1.7|1:plate:236|friedEgg|egg
Breakfast casserole|strata|32105190 175 11.4 10.2 9.8 0.4|1:piece:165|friedEgg|egg
Deviled eggs||32102000 198 11.5 1.1 15.9 0|2:piece:60|egg|egg
Egg salad|egg mayo|32103000 257 10.3 1 23.1 0|1:scoop:111|egg|egg
Blueberry or banana pancakes||55103000 232 5.9 30.6 9.5 2.4|2:pancake:100|pancakes|gluten
Chocolate chip pancakes||55103100 341 7.7 41.2 15.9 2.4|2:pancake:100|pancakes|gluten
Whole-grain pancakes||55105200 273 7.9 32.9 12.3 3.2|2:pancake:100|pancakes|gluten
Diner pancakes|hotcakes,buttermilk pancakes,pikelets|55100050 307 7.2 34.1 15.5 2.1|3:pancake:240|pancakes|gluten
Crepe||55401000 224 8.8 22 11.3 0.6|1:crepe:65|pancakes|gluten
Chocolate crepe|nutella crepe|53430100 170 4.9 22.9 6.5 0.2|1:crepe:100|pancakes|gluten
Savory crepe|galette|58120110 173 12.9 7.7 10.1 0.3|1:crepe:155|pancakes|gluten
Toaster waffle|eggo|55200020 309 7.4 48.4 9.5 2.6|2:waffle:70|waffle|gluten
Belgian waffle||55200100 428 8.2 38.9 26.4 2.4|1:waffle:135|waffle|gluten
French toast|eggy bread|55301000 273 10.4 32.3 11.4 1.2|2:slice:130|bread|egg gluten
Biscuits and gravy||58128000 224 6.2 17 14.7 0.8|1:plate:220|plate|gluten
Egg sandwich|egg on toast|34001100 228 10.5 26.1 9.1 1.2|1:sandwich:115|sandwich|egg gluten
Egg and cheese sandwich||34001110 248 12 22.9 12 1|1:sandwich:135|sandwich|dairy egg gluten
Bacon, egg and cheese sandwich|breakfast sandwich,bacon and egg roll|34001130 278 13.1 17.7 17.2 0.8|1:sandwich:180|sandwich|meat pork dairy egg gluten
Ham and egg muffin|egg mcmuffin|34001330 222 12.2 19.3 10.7 1.4|1:sandwich:145|sandwich|meat pork egg gluten
Sausage and egg muffin|sausage and egg mcmuffin|34001310 264 12.9 16 16.5 1.2|1:sandwich:180|sandwich|meat egg gluten
Bacon and egg muffin|bacon and egg mcmuffin|34001320 255 14.1 18.6 13.7 1.4|1:sandwich:150|sandwich|meat pork egg gluten
Sausage muffin|sausage mcmuffin|34002150 300 13.5 22.8 17.2 1.7|1:sandwich:125|sandwich|meat gluten
Ham and egg croissant|croissanwich|34001430 284 12.3 18.8 17.8 1|1:sandwich:155|sandwich|meat pork egg gluten
Bacon, egg and cheese biscuit||34001540 315 13 19.6 20.4 1.1|1:sandwich:160|sandwich|meat pork dairy egg gluten
Sausage biscuit||34002130 372 10.7 27.2 24.5 1.6|1:sandwich:110|sandwich|meat gluten
Bacon roll|bacon sandwich,bacon butty,bacon biscuit|34002110 382 13.7 29.3 23.2 1.6|1:sandwich:105|sandwich|meat pork gluten
Griddle cake sandwich|mcgriddle|34001710 287 11.7 15.6 19.8 0.5|1:sandwich:180|sandwich|gluten
Egg white sandwich||34002010 196 11.1 21.2 7.5 1.5|1:sandwich:135|sandwich|egg gluten
Egg bagel sandwich|egg and cheese bagel|34001600 251 12 31.8 8.4 0.9|1:sandwich:185|bagel|egg gluten
Bacon and egg bagel||34001620 268 13.7 29.4 10.5 0.9|1:sandwich:200|bagel|meat pork egg gluten
Egg burrito|egg wrap,breakfast taco|34003100 249 10.9 20.1 13.7 1.4|1:burrito:180|burrito|egg gluten
Breakfast burrito with sausage|breakfast burrito,breakfast wrap|34003120 257 11.3 18.9 15 1.3|1:burrito:190|burrito|meat egg gluten
`;
