export const EAST_ASIAN_TABLE = `
Orange chicken|lemon chicken|27146350 262 14.5 22.5 12.7 0.8|1:serving:280,1:cup:252|takeout|meat
Sesame chicken|honey chicken|27146360 293 14.3 26.9 14.2 0.7|1:serving:280,1:cup:252|takeout|meat sesame
General Tso's chicken|chilli chicken,korean fried chicken|27445150 295 12.9 24 16.4 0.9|1:serving:280,1:cup:146|takeout|meat
Chicken teriyaki||27145000 163 25.7 1.6 6 0|1:serving:183,1:cup:244|takeout|meat soy
Cashew or almond chicken||27445250 195 15.7 4.5 13.2 1.2|1:serving:280,1:cup:242|takeout|meat treeNut
Chicken and vegetable stir-fry|chicken stir fry,moo goo gai pan,chicken and broccoli|27445180 69 7.1 4.9 2.4 1.4|1:serving:280,1:cup:216|takeout|meat
Beef and broccoli||27415110 160 10.4 5.1 10.6 1.3|1:serving:280,1:cup:217|takeout|meat
Beef stir-fry|beef in black bean sauce|27416400 102 10.7 4.4 4.8 1|1:serving:280,1:cup:162|takeout|meat
Szechuan beef|crispy chilli beef|27415130 105 7.1 7.3 5.3 1.5|1:serving:280,1:cup:217|takeout|meat
Beef in soy sauce|mongolian beef,bulgogi,korean bbq beef|27115000 187 15.9 3.4 12.4 0.5|1:serving:183,1:cup:244|takeout|meat soy
Beef teriyaki||27115100 198 28.9 1.9 8.2 0|1:serving:183,1:cup:244|takeout|meat soy
Pepper steak||27416150 145 11.9 4.3 9.1 0.7|1:serving:280,1:cup:217|takeout|meat
Sweet and sour pork||27120060 260 8.9 25.5 13.6 1|1:serving:280,1:cup:226|takeout|meat pork
Pork in soy sauce|char siu,pork stir fry|27120150 190 14.9 3.4 12.7 0.5|1:serving:183,1:cup:244|takeout|meat pork soy
Moo shu pork||27420160 153 10.4 4 10.7 0.9|1:serving:280,1:cup:151|takeout|meat pork
Kung pao shrimp||27450470 173 13.9 5.3 10.7 1|1:serving:280,1:cup:162|takeout|shellfish
Shrimp teriyaki|shrimp stir fry|27150410 120 21.6 3.3 1.6 0|1:serving:280,1:cup:201|takeout|shellfish soy
Sweet and sour shrimp||27150170 172 5.9 16.2 9.2 0.6|1:serving:280,1:cup:176|takeout|shellfish
Egg foo young||32105200 125 11.7 5.2 6.2 0.3|2:patty:172|takeout|egg
Vegetable chop suey|vegetable stir fry,tofu stir fry|75439500 43 1.3 5.7 1.7 1.2|1:serving:280,1:cup:220|takeout|
Buddha's delight||75340200 60 4.2 7.7 1.9 1.7|1:serving:280,1:cup:188|takeout|
Chicken fried rice|nasi goreng|58150320 173 7.3 27.6 3.7 0.9|1:serving:300,1:cup:198|rice|meat
Pork fried rice|special fried rice|58150330 179 7.6 27.6 4.2 0.9|1:serving:300,1:cup:198|rice|meat pork
Shrimp fried rice||58150510 166 6.7 27.9 3 0.9|1:serving:300,1:cup:198|rice|shellfish
Beef fried rice||58150340 178 7.9 27.6 4.1 0.9|1:serving:300,1:cup:198|rice|meat
Chicken rice bowl|teriyaki chicken bowl,donburi|27243600 162 12 8 9.2 0.5|1:bowl:400|rice|meat
Beef rice bowl|gyudon|27213500 178 13.6 8 10.3 0.5|1:bowl:400|rice|meat
Poke bowl|salmon poke bowl,ahi tuna poke bowl,sushi bowl,chirashi|58155320 146 7.6 15.7 5.6 0.9|1:bowl:450|rice|fish
Bibimbap||58150100 76 5.5 8.1 2.4 1.1|1:bowl:480|rice|
Tteokbokki||58150520 131 4.1 19.6 4 0.8|1:serving:300,1:cup:250|rice|
Adobo with rice|chicken adobo|58150530 181 17.7 8.9 7.9 0.2|1:serving:300,1:cup:244|rice|
Sticky rice|sushi rice|56205190 96 2 21 0.2 1|1:cup:174|rice|
Coconut rice|nasi lemak|58161200 267 3.6 26.6 17.2 1.9|1:cup:200|rice|
Chicken pad thai|pad thai|58137230 154 8.1 14.4 7.5 1.2|1:serving:350,1:cup:200|noodles|meat
Shrimp pad thai||58137240 147 6.8 15.1 6.8 1.2|1:serving:350,1:cup:200|noodles|shellfish
Tofu pad thai|vegetable pad thai|58137220 165 5.8 16.3 9.2 1.8|1:serving:350,1:cup:200|noodles|soy
Chicken lo mein|chicken noodles,yakisoba,yaki udon|58136160 130 9.2 16.1 3.1 1|1:serving:350,1:cup:200|noodles|meat gluten
Beef lo mein|beef noodles|58136150 129 9.7 16.2 2.8 1|1:serving:350,1:cup:200|noodles|meat gluten
Shrimp lo mein|shrimp noodles|58136130 121 8.6 16.2 2.2 1|1:serving:350,1:cup:200|noodles|shellfish gluten
Vegetable lo mein|hakka noodles,stir fried noodles,mee goreng|58136120 121 4.8 20.2 2.4 1.3|1:serving:350,1:cup:200|noodles|gluten
Chow fun|pad see ew,drunken noodles,char kway teow,singapore noodles|58135110 102 7.1 11.5 2.7 0.9|1:serving:350,1:cup:152|noodles|
Beef chow mein||27313110 129 10.8 11.2 4.9 1.5|1:serving:350,1:cup:220|noodles|meat gluten
Vegetable chow mein||75460900 117 3 15.7 5 2.1|1:serving:350,1:cup:220|noodles|gluten
Glass noodles, cooked|cellophane noodles|56116990 84 0 20.7 0 0.1|1:cup:190|noodles|
Beef or chicken pho|pho,beef noodle soup|28310330 77 5.8 5.6 3.3 0.4|1:bowl:600,1:cup:245|noodles|meat
Vegetable pho||28310335 37 1.4 5.9 0.9 0.5|1:bowl:600,1:cup:245|noodles|
Ramen with meat and egg|ramen,tonkotsu ramen,pork ramen|58407056 127 7.1 13.9 4.6 0.9|1:bowl:600,1:cup:245|noodles|meat egg gluten
Chicken ramen||58407042 126 7 15.4 3.9 1|1:bowl:600,1:cup:245|noodles|meat gluten
Vegetable ramen|miso ramen,udon soup|58407052 108 4 15.6 3.3 1.1|1:bowl:600,1:cup:245|noodles|gluten
Instant noodles|instant ramen noodles,cup noodles,pot noodle,maggi,2 minute noodles,indomie|58407030 66 1.5 9 2.6 0.4|1:pack:460,1:cup:245|noodles|gluten
Miso soup||41601070 24 2.2 2.3 0.8 0.6|1:bowl:245|soup|soy
Hot and sour soup|tom yum|28340750 39 2.6 4.3 1.2 0.5|1:bowl:245|soup|
Egg drop soup||32300100 27 1.2 4.3 0.6 0.4|1:bowl:245|soup|egg
Wonton soup||58408010 33 2.4 3 1.3 0.3|1:bowl:245|soup|gluten
Seaweed soup||75647000 37 3.7 1.5 1.9 0.2|1:bowl:245|soup|
Steamed dumplings|dumplings,dim sum,momos,wontons,siu mai,pork dumplings,dim sim,xiao long bao|58112510 113 6.9 11.1 4.6 1.2|6:piece:150|dumpling|gluten
Fried dumplings|potstickers,gyoza,mandu|58111110 192 8.8 14.1 11.1 1.5|6:piece:150|dumpling|gluten
Vegetable dumplings|vegetable gyoza|58111120 192 8.8 14.1 11.1 1.5|6:piece:150|dumpling|gluten
Crab rangoon||58111200 314 9.4 35.1 15.1 1.2|4:piece:100|dumpling|shellfish gluten
Bao bun|pork bun,steamed bun|58123110 273 11.2 39.8 7.6 1.2|1:bun:100|dumpling|gluten
Vegetable spring roll|spring roll,lumpia|58110110 270 5.6 30 14.1 2.3|2:roll:128|dumpling|gluten
Rice paper roll|summer roll,fresh spring roll|58110200 112 5.7 17.2 2.6 1.9|2:roll:140|burrito|
Vegetable tempura||75440200 239 3.8 20.4 15.8 1.6|1:serving:125|takeout|gluten
Sushi|maki,sushi roll,kimbap|58151100 94 2.9 18.4 0.7 1|8:piece:240|sushi|
California roll||58151180 94 2.9 18.4 0.7 1|8:piece:240|sushi|
Salmon roll|salmon sushi,salmon avocado roll,philadelphia roll|58151200 103 6.9 15.3 1.3 0.7|8:piece:240|sushi|fish
Tuna roll|spicy tuna roll,tuna sushi|58151220 97 7.4 15.3 0.3 0.7|8:piece:240|sushi|fish
Shrimp roll|shrimp sushi|58151210 100 7 15.7 0.6 0.7|8:piece:240|sushi|shellfish
Eel roll|dragon roll,unagi|58151190 116 6 15.3 3 0.7|8:piece:240|sushi|fish
Avocado roll||58151170 93 1.8 17.6 1.5 1.4|8:piece:240|sushi|
Vegetable sushi roll|cucumber roll|58151230 93 1.8 17.6 1.5 1.4|8:piece:176|sushi|
Salmon nigiri||58151420 107 8.9 13.4 1.7 0.6|2:piece:70|sushi|fish
Tuna nigiri||58151440 100 9.7 13.4 0.3 0.6|2:piece:70|sushi|fish
Shrimp nigiri||58151430 103 9.1 13.9 0.7 0.6|2:piece:70|sushi|shellfish
Salmon sashimi|sashimi|26137100 188 20.4 0 11.2 0|6:slice:90|sushi|fish
Tuna sashimi|ahi tuna|26153100 109 24.4 0 0.5 0|6:slice:90|sushi|fish
`;
