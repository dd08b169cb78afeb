export const COLD_DRINKS_TABLE = `
Fruit soda, like Sprite or Fanta|sprite,7up,7 up,fanta,fanta orange,orange soda,lemon lime soda,limca,solo,irn bru|92410510 40 0.1 10.1 0 0|12:fl oz:372,20:fl oz:620|cup|
Diet lemon-lime or orange soda|sprite zero,diet 7up,fanta zero|92410520 0 0.1 0 0 0|12:fl oz:360,20:fl oz:600|cup|
Citrus soda, like Mountain Dew|mountain dew,mtn dew,citrus soda with caffeine|92410550 49 0 12.8 0 0|12:fl oz:372,20:fl oz:620|cup|
Diet citrus soda|diet mountain dew|92410560 0 0.1 0 0 0|12:fl oz:360,20:fl oz:600|cup|
Dr Pepper|pibb,pepper soda|92410360 42 0 10.4 0.2 0|12:fl oz:372,20:fl oz:620|cup|
Diet Dr Pepper|dr pepper zero,diet pepper soda|92410370 2 0.1 0.3 0 0|12:fl oz:360,20:fl oz:600|cup|
Ginger ale|ginger beer,canada dry|92410610 34 0 8.8 0 0|12:fl oz:372,20:fl oz:620|cup|
Root beer||92410710 41 0 10.6 0 0|12:fl oz:372,20:fl oz:620|cup|
Cream soda||92410410 51 0 13.3 0 0|12:fl oz:372,20:fl oz:620|cup|
Cherry or vanilla cola|cherry coke,vanilla coke|92411510 42 0 10.4 0.2 0|12:fl oz:372,20:fl oz:620|cup|
Tonic water||92410110 34 0 8.8 0 0|7:fl oz:210|cup|
Slushie|slurpee,icee|92513000 28 0 7.7 0 0|16:fl oz:480|cup|
Fruit cordial, diluted|kool aid,orange squash,ribena,tang|92541010 25 0 6.5 0.1 0|8:fl oz:248|cup|
Sugar-free cordial, diluted|crystal light|92552010 2 0 0.7 0 0|8:fl oz:240|cup|
Horchata||92610030 91 1.4 19.6 0.6 0.4|12:fl oz:372|cup|
Sparkling water|soda water,club soda,seltzer,la croix,perrier,fizzy water|92410210 0 0 0 0 0|12:fl oz:360|water|
Vitamin water||94200100 22 0 5.5 0 0|20:fl oz:600|water|
Grape juice||64116020 66 0.2 15.7 0.3 0.2|8:fl oz:248|juice|
Grapefruit juice||61201010 39 0.5 9.2 0.1 0.1|8:fl oz:248|juice|
Pineapple juice||64124020 53 0.4 12.9 0.1 0.2|8:fl oz:248|juice|
Pomegranate juice||64126000 54 0.1 13.1 0.3 0.1|8:fl oz:248|juice|
Prune juice||64132010 71 0.6 17.4 0 1|8:fl oz:248|juice|
Mixed fruit juice|tart cherry juice|64100110 50 0.2 12.5 0.1 0.2|8:fl oz:248|juice|
Watermelon juice||64133100 30 0.6 7.5 0.1 0.4|8:fl oz:240|juice|
Mango nectar|mango juice,maaza,frooti|64204010 51 0.1 13.1 0.1 0.3|8:fl oz:248|juice|
Guava nectar|guava juice|64203020 48 0.3 13.3 0.1 1.2|8:fl oz:248|juice|
Fruit punch|juice drink,hi c|92530610 46 0.1 11.3 0.1 0.1|8:fl oz:248|juice|
Juice pouch|capri sun,juice box|92552030 39 0 10 0.1 0|1:pouch:186|juice|
Light lemonade||92550370 21 0 5 0 0|8:fl oz:248|juice|
Sugarcane juice||92612010 74 0 20.2 0 0|8:fl oz:248|juice|
Beet juice|beetroot juice,beet shot|73105000 25 0.7 5.9 0.1 1.1|8:fl oz:248|juice|
Carrot juice||73105010 40 0.9 9.3 0.1 0.8|8:fl oz:240|juice|
Vegetable juice|v8|74303000 22 0.9 3.9 0.3 0.5|8:fl oz:248|juice|
Celery juice||75132100 17 0.5 3.3 0.2 1.6|8:fl oz:236|juice|
Green juice||75132000 28 0.7 6.3 0.2 1.2|8:fl oz:246|juice|
Green smoothie|spinach smoothie,kale smoothie|78101125 63 1.1 13.8 0.4 1|16:fl oz:432,12:fl oz:324|cup|
Smoothie with plant milk|acai smoothie|64134025 60 1.4 11.6 1.1 1.1|16:fl oz:432,12:fl oz:324|cup|
Smoothie with milk|banana smoothie,berry smoothie,strawberry banana smoothie,mango smoothie|11553110 66 2.3 12 1.1 1.1|16:fl oz:432,12:fl oz:324|cup|dairy
Chocolate milkshake|chocolate shake,frosty|11542100 150 3.7 20.4 6.7 1.6|16:fl oz:448,12:fl oz:336|cup|dairy
Vanilla or strawberry milkshake|milkshake,vanilla shake,banana milkshake,thickshake|11542200 148 3.4 19.6 6.5 0.9|16:fl oz:448,12:fl oz:336|cup|dairy
Ice cream float|root beer float|13120800 85 0.9 14 2.9 0.2|1:glass:240|cup|dairy
Drinking yogurt|sweet lassi,mango lassi,actimel,yakult|11436000 74 3.6 12.6 1.1 0.1|8:fl oz:245|milk|dairy
Milk, 1% fat|low fat milk,light milk|11112210 43 3.4 5.2 0.9 0|8:fl oz:244|milk|dairy
Lactose-free milk|lactaid|11114330 50 3.4 4.9 1.9 0|8:fl oz:244|milk|dairy
Goat milk||11116000 69 3.6 4.5 4.1 0|8:fl oz:244|milk|dairy
Strawberry milk||11519105 71 3.2 10.7 1.8 0|8:fl oz:248|milk|dairy
Malted milk|ovaltine,horlicks,milo,bournvita|11526000 66 3.2 8.6 2 0|8:fl oz:256|milk|dairy
Eggnog||11531000 88 4.5 8.1 4.2 0|8:fl oz:256|milk|dairy egg
Oat milk|oatly,oat drink|11360200 45 0.7 5.4 2.3 0.5|8:fl oz:244|milk|
Coconut milk drink||11370000 31 0.2 2.9 2.1 0|8:fl oz:244|milk|
Soy milk, unsweetened||11320100 38 3.5 1.3 2.1 0|8:fl oz:244|milk|soy
Chocolate soy milk||11321000 64 3.4 8.3 2 0.1|8:fl oz:244|milk|soy
Chocolate almond milk||11350010 43 0.6 7.4 1.2 0.1|8:fl oz:244|milk|treeNut
`;
