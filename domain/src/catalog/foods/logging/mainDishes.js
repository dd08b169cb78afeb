export const MAIN_DISHES_TABLE = `
Shepherd's pie|cottage pie|27311510 123 7.6 8.7 6.3 1.5|1:serving:350,1:cup:200|pie|meat
Beef pie|meat pie,steak pie,steak and kidney pie,beef pot pie|27317010 271 8.9 23.9 15.4 2|1:pie:200|pie|meat gluten
Vegetable pot pie||41812400 242 5.4 28 12.2 3.5|1:pie:250|pie|gluten
Sausage roll|meat pastry,pork pie,steak bake|58124230 341 11.5 30.9 19.2 1.1|1:roll:100|pie|meat gluten
Beef pasty|cornish pasty|58126125 233 10.3 24.5 10.2 1.3|1:pasty:220|dumpling|meat gluten
Quiche Lorraine|quiche|58125110 387 15.5 12.1 30.6 0.7|1:slice:150|pie|meat pork dairy egg gluten
Spinach quiche|vegetable quiche|58125120 299 10.3 11.7 23.5 1|1:slice:150|pie|dairy egg gluten
Spanakopita|spinach pie,borek|58124250 212 8.3 10.3 15.2 1|1:piece:90|pie|dairy gluten
Pierogi|vareniki|58121610 195 5.3 29.6 6.1 0.9|4:piece:160|dumpling|gluten
Meatloaf|rissoles|27214100 199 17.5 7.2 10.7 0.4|1:slice:110|plate|meat
Meatballs in sauce|meatballs,beef meatballs,lamb kofta|27160100 186 18 0.1 12 0|5:meatball:190|plate|meat
Turkey meatballs|chicken meatballs,turkey meatloaf|27246505 145 15.5 7.3 6.2 0.8|5:meatball:190|plate|meat
Swedish meatballs||27113300 170 12.5 6.3 10.3 0.2|1:serving:250,1:cup:246|plate|meat
Beef stroganoff||27113100 150 10.1 6.2 9.3 0.7|1:serving:250,1:cup:256|plate|meat dairy
Beef bourguignon|beef casserole|27111200 148 18.5 4.2 6 0.8|1:serving:250,1:cup:244|plate|meat
Salisbury steak||27112010 149 7 6.8 10.5 1|1:serving:183|plate|meat
Roast beef with gravy||27112000 156 21.6 1.6 7 0|1:serving:183|plate|meat
Beef Wellington||27214300 368 19.2 10.2 27.4 0.4|1:slice:175|plate|meat
Corned beef hash||27211400 164 8.7 9.3 10.2 1.1|1:serving:250,1:cup:220|plate|meat
Moussaka||77316600 96 7.1 4.7 5.5 1.5|1:serving:300|plate|
Chicken parmesan|chicken parmigiana,chicken parma,chicken parmi|27146300 174 16.2 8.3 8.3 0.8|1:serving:250|poultry|meat dairy gluten
Chicken Kyiv|chicken kiev|27146400 280 21.3 5.5 19.2 0.1|1:piece:160|poultry|meat dairy gluten
Chicken cordon bleu||27146250 210 22.6 9.3 9.2 0.6|1:piece:180|poultry|meat pork dairy
Chicken cacciatore||27141000 174 13.2 6.9 10.6 1.1|1:serving:250,1:cup:244|poultry|meat
Chicken in mushroom sauce|chicken marsala|27144000 136 19.3 1.8 5.7 0.1|1:serving:250,1:cup:256|poultry|meat
Barbecue chicken|pulled chicken|27146011 167 19 12.2 4.6 0.3|1:serving:180|poultry|meat
Turkey with gravy||27142200 125 20.5 1.6 3.5 0|1:serving:250,1:cup:244|poultry|meat
Chicken and dumplings||27246100 144 15.7 8 5.5 0.3|1:serving:250,1:cup:244|soup|meat gluten
Chicken and rice|arroz con pollo,hainanese chicken rice|27243000 149 6.5 17 5.8 0.2|1:plate:350,1:cup:196|rice|meat
Chicken and rice casserole||27243300 136 8.1 12.8 5.9 0.5|1:serving:250,1:cup:248|pan|meat
Chicken skewer|chicken shish kebab,chicken kabob,chicken souvlaki,yakitori,chicken satay|27440130 104 13 5.1 3.7 0.8|1:skewer:200|poultry|meat
Lamb skewer|lamb shish kebab,seekh kebab|27430610 162 12 5.1 10.3 0.8|1:skewer:200|meat|meat
Beef skewer|beef kebab|27410250 122 14.8 5.1 4.9 0.8|1:skewer:200|meat|meat
Seafood paella||27350020 143 8 16.4 4.8 0.7|1:plate:350,1:cup:240|pan|
Jambalaya||27363100 161 13.8 8.7 8 0.7|1:plate:350,1:cup:244|pan|
Gumbo with rice||27363000 89 8.2 6.5 3.4 0.9|1:bowl:350|soup|
Sausage and peppers||27420470 247 14 3.3 19.9 0.3|1:serving:250,1:cup:154|plate|meat
Ham croquettes|croquetas|27220080 273 18 2.6 20.7 0.2|3:piece:105|plate|meat pork
Stuffed pepper||58162110 178 7.8 9.9 11.7 0.7|1:pepper:200|bellPepper|meat
Cabbage rolls|golabki,sarma|27315250 114 8.3 8.8 5.1 1.3|2:roll:202|plate|meat
Stuffed vine leaves|dolma,dolmades,grape leaves|58161510 168 2.3 13.9 11.9 3.1|4:piece:112|plate|
Eggplant parmesan|aubergine parmigiana|75412060 155 7 9 10.5 1.9|1:serving:250,1:cup:198|eggplant|dairy
Ratatouille||75316050 67 1.1 5.8 4.7 1.9|1:cup:215|pan|
Shrimp scampi|garlic shrimp|27150230 192 15.4 2.3 13 0.2|1:serving:170|shrimp|shellfish
Shrimp cocktail||27150110 99 13.2 7.9 1.2 0.4|1:serving:125|shrimp|shellfish
Frozen dinner|ready meal,tv dinner,microwave meal|28101000 146 6.8 10.9 8.4 1.2|1:meal:312|plate|
Light chicken ready meal|lean cuisine,healthy choice|28141250 111 9.8 11 3 0.8|1:meal:241|plate|meat
`;
