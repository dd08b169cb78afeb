export const SIDES_TABLE = `
Sweet potato fries||73410400 305 1.9 31.6 23.9 5.1|1:serving:150|fries|
Potato wedges|oven chips,oven fries|71401015 166 2 19.3 9.2 1.7|1:serving:150|fries|
Thick-cut fries|chip shop chips,hot chips,steak fries,curly fries,waffle fries|71401031 289 3.5 37.2 14 3.9|1:serving:200|fries|
Cheese fries|poutine,loaded fries|71401039 260 3.3 29.8 14.2 2.6|1:serving:230|fries|dairy
Chili cheese fries||71401050 221 4.7 24.9 11.4 2.7|1:serving:227|fries|dairy
Roast potatoes|roasted potatoes|71104030 126 1.9 20.4 4.2 1.4|1:serving:170|potato|
Home fries|fried potatoes,breakfast potatoes,patatas bravas|71403020 197 1.9 18.4 13 1.6|1:serving:170|potato|
Potato tots|tater tots,potato gems|71505000 237 1.9 24.4 15.5 2.3|10:piece:85|potato|
Potato gratin|scalloped potatoes,dauphinoise,potato bake|71305015 168 7.1 13.5 9.6 0.8|1:serving:170|potato|
Mashed potatoes with gravy||71501017 120 1.8 14.5 6.3 0.9|1:serving:170|potato|
Baked potato with cheese|jacket potato with cheese,loaded baked potato|71508020 153 4.1 17.4 7.7 1.7|1:potato:315|potato|dairy
Baked potato with chili||71508030 143 4.8 17.3 6.2 2.1|1:potato:315|potato|
Potato skins||71411000 215 7.6 15.5 13.7 1.4|1:serving:113|potato|
Potato pancake|latke,rosti,aloo tikki|71701000 196 4.5 20.6 10.8 2.2|1:pancake:70|potato|
Mashed sweet potato|sweet potato mash,sweet potato casserole|73409000 99 1.9 17.2 2.6 2.4|1:serving:170|sweetPotato|
Cassava, cooked|yuca,tapioca root|71930120 191 1.4 39.6 3 1.9|1:cup:160|plant|
Taro, cooked||71962040 141 1.6 27.6 3 4.3|1:cup:160|plant|
Fufu|pounded yam|71970200 166 1.5 33.6 3 3.1|1:cup:240|plate|
Stuffing||51182010 177 3.1 21.7 8.5 0.9|1:serving:100|plate|gluten
Broccoli, cooked|boiled broccoli|72201211 41 2.7 6.5 0.3 2.5|1:serving:85,1:cup:155|broccoli|
Broccoli, roasted|sauteed broccoli|72201223 67 2.6 6.3 3.4 2.4|1:serving:85,1:cup:160|broccoli|
Chinese broccoli, cooked|gai lan,broccolini,tenderstem|72203070 50 1.2 4.7 3.4 2.6|1:serving:85,1:cup:88|broccoli|
Carrots, cooked|steamed carrots,boiled carrots|73102211 50 1 10.7 0.4 3.2|1:serving:85,1:cup:155|carrot|
Carrots, roasted||73102217 76 0.9 10.4 3.4 3.1|1:serving:85,1:cup:160|carrot|
Spinach, cooked|steamed spinach|72125211 33 3.4 3.1 0.7 1.9|1:serving:85,1:cup:180|greens|
Spinach, sauteed||72125217 63 3.3 3 4.1 1.8|1:serving:85,1:cup:185|greens|
Creamed spinach||72125230 90 2.4 6.1 6.1 1.2|1:serving:85,1:cup:200|greens|dairy
Kale, cooked||72119211 46 3.1 4.7 1.6 4.4|1:serving:85,1:cup:130|greens|
Collard greens, cooked|spring greens|72107227 61 3.1 5.6 3.8 4.2|1:serving:85,1:cup:135|greens|
Cabbage, cooked||75211020 32 1 6.6 0.2 2.6|1:serving:85,1:cup:150|greens|
Napa cabbage|chinese cabbage,wombok|75104000 13 1.5 2.2 0.2 1|1:serving:85,1:cup:90|greens|
Brussels sprouts, cooked||75209011 45 3.5 9.3 0.3 3.9|1:serving:85,1:cup:155|greens|
Green beans, cooked|steamed green beans|75205021 42 2 7.7 0.3 3.1|1:serving:85,1:cup:140|peas|
Green bean casserole||75403020 56 2 7 2.2 1.9|1:serving:85,1:cup:230|pan|
Peas, cooked|mushy peas|75224021 84 5.6 15 0.4 5.9|1:serving:85,1:cup:160|peas|
Asparagus, roasted|grilled asparagus|75202027 49 2.3 4 3.2 2.2|1:serving:85,1:cup:185|plant|
Cauliflower, cooked|cauliflower rice,steamed cauliflower|75214011 26 2 5.2 0.3 2.1|1:serving:85,1:cup:155|plant|
Cauliflower, roasted||75214027 52 1.9 5 3.3 2|1:serving:85,1:cup:160|plant|
Mushrooms, sauteed|fried mushrooms|75219033 70 3.5 5 4 2.1|1:serving:85,1:cup:160|plant|
Onions, cooked|grilled onions|75221011 47 1.3 11 0.1 2|1:serving:85,1:cup:210|onion|
Roasted red pepper||75226060 55 0.9 6.7 2.8 1.2|1:serving:85,1:cup:155|bellPepper|
Peppers and onions, cooked|fajita vegetables|75306998 37 1.1 8.4 0.1 1.5|1:serving:85,1:cup:140|bellPepper|
Zucchini, sauteed|roasted zucchini,grilled zucchini,yellow squash|75233027 51 1.3 4 3.8 1.1|1:serving:85,1:cup:185|plant|
Eggplant, cooked||75217010 27 1.1 6.3 0.2 3.2|1:serving:85,1:cup:95|eggplant|
Winter squash, baked|acorn squash,roasted butternut squash,roast pumpkin|73303010 37 0.9 8.8 0.3 2.8|1:serving:85,1:cup:225|plant|
Spaghetti squash, cooked||75233220 49 0.7 6.3 2.8 1.4|1:serving:85,1:cup:155|plant|
Swede, cooked|rutabaga|75228020 63 1.1 9 2.9 2.4|1:serving:85,1:cup:175|plant|
Mixed vegetables, cooked|vegetables,roasted vegetables,frozen vegetables|75310990 100 2.8 12.4 4.7 3.4|1:serving:85,1:cup:185|carrot|
Steamed vegetables||75330080 28 1.8 5.6 0.3 3|1:serving:85,1:cup:155|broccoli|
Stir-fry vegetables||75340010 50 2.1 9.9 0.3 2.9|1:serving:85,1:cup:127|pan|
Creamed corn||75216153 72 1.7 18.1 0.4 1.2|1:serving:85,1:cup:250|corn|
Bitter melon, cooked|karela|75208310 41 0.8 4.2 2.7 1.9|1:serving:85,1:cup:130|plant|
Hearts of palm||11961 28 2.5 4.6 0.6 2.4|1:serving:85|plant|
Water chestnuts||75235000 78 1.4 19.2 0.1 3.9|1:serving:85,1:cup:158|plant|
Bamboo shoots||75203028 41 1.7 3.1 2.9 1.4|1:serving:85,1:cup:155|plant|
Jicama||75111800 38 0.7 8.8 0.1 4.9|1:serving:85,1:cup:130|plant|
Kohlrabi||75112000 27 1.7 6.2 0.1 3.6|1:serving:85,1:cup:135|plant|
Radicchio||72124100 23 1.4 4.5 0.2 0.9|1:cup:40|plant|
Alfalfa sprouts|microgreens|75100500 23 4 2.1 0.7 1.9|1:handful:17|seedling|
Cilantro|coriander leaves|75109550 23 2.1 3.7 0.5 2.8|1:handful:8|plant|
Parsley||75119000 36 3 6.3 0.8 3.3|1:handful:8|plant|
Basil||75109400 23 3.1 2.6 0.6 1.6|1:handful:8|plant|
Dried seaweed|nori,seaweed snack|75232000 298 31.8 52.4 4 5.6|1:pack:5|plant|
Onion rings||75415022 352 4.2 39.9 19.8 2.6|1:serving:120|onion|gluten
Fried okra||75414500 219 3.9 22.4 12.8 1.6|1:serving:85,1:cup:90|plant|
Stuffed mushrooms||75414020 288 10.7 27.7 15 3|4:piece:95|plant|
Jalapeno poppers||75410550 241 8.8 16.5 15.9 2.5|4:piece:100|chili|dairy
Fried cauliflower|cauliflower wings,gobi manchurian|75409020 218 4 21.9 12.9 1.6|1:serving:85,1:cup:85|plate|
`;
