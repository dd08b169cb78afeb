export const LATIN_AMERICAN_TABLE = `
Chicken burrito|burrito,chipotle chicken burrito|58102540 209 11.1 26.1 6.5 2|1:burrito:330,1:large burrito:500|burrito|meat dairy gluten
Beef burrito|steak burrito,carne asada burrito|58102340 225 10.8 26.1 8.3 2|1:burrito:330,1:large burrito:500|burrito|meat dairy gluten
Pork burrito|carnitas burrito|58102440 226 10.5 26.1 8.5 2|1:burrito:330,1:large burrito:500|burrito|meat pork dairy gluten
Bean and rice burrito|vegetable burrito|58102620 202 6.9 32.2 4.9 3.2|1:burrito:330,1:large burrito:500|burrito|dairy gluten
Beef chimichanga||58104500 324 12.1 25.8 18.8 1.8|1:chimichanga:190|burrito|meat dairy gluten
Chicken chimichanga||58104530 304 12.5 25.8 16.4 1.8|1:chimichanga:190|burrito|meat dairy gluten
Chicken enchiladas||58102830 178 10 14.6 9 2.3|2:enchilada:300|burrito|meat
Beef enchiladas||58102810 191 9.8 14.6 10.5 2.3|2:enchilada:300|burrito|meat
Cheese enchiladas||58102840 165 6.4 17.3 8.2 3.1|2:enchilada:300|burrito|dairy
Chicken taquitos|flautas|58104835 269 12.5 31.6 10.4 3.3|3:taquito:105|burrito|meat
Chicken burrito bowl|chipotle bowl,chipotle chicken bowl|58102780 145 13 10.6 5.4 1|1:bowl:480|pan|meat
Beef or pork burrito bowl|steak burrito bowl,barbacoa bowl|58102740 171 12.5 10.6 8.5 1|1:bowl:480|pan|meat
Bean burrito bowl|vegetable burrito bowl|58102790 129 8 17.3 3.4 5.7|1:bowl:480|pan|
Chilaquiles||58100360 195 10.6 14.9 10.7 2.1|1:plate:250|pan|
Loaded nachos|beef nachos|58104135 220 9.3 18.3 12.4 2|1:plate:250|pan|
Chicken nachos||58104150 242 11.2 19.9 13.3 1.4|1:plate:250|pan|meat
Chicken mole||27146160 137 19 3.2 5.6 0.3|1:plate:244|pan|meat
Picadillo||27116350 169 14.3 1.3 11.4 0.2|1:cup:222|pan|meat
Beef taco filling|taco meat|27416300 181 13 6.4 11.3 0.9|1:scoop:60|pan|meat
Chicken tacos||58102050 211 16.2 15.3 9.6 2.1|2:taco:210|taco|meat
Pork tacos|carnitas tacos,tacos al pastor|58102030 251 14.8 15.3 14.5 2.1|2:taco:210|taco|meat pork
Street tacos|carne asada tacos,steak tacos,birria tacos|58102220 243 15.2 15.9 13.2 2.2|3:taco:210|taco|meat
Soft beef tacos||58102110 257 16.7 18.9 12.3 1.3|2:taco:210|taco|meat
Fish tacos|shrimp tacos|58102210 275 11.6 23 15.3 2.5|2:taco:200|taco|fish
Bean tacos|vegetable tacos|58102070 176 5.8 23 7.3 4.2|2:taco:210|taco|
Chicken fajitas||58105000 206 11.3 18 9.8 1.5|2:fajita:280|taco|meat
Steak fajitas|beef fajitas|58105050 231 12.1 18 12.2 1.5|2:fajita:280|taco|meat
Shrimp fajitas||58105060 189 8.3 18.4 8.9 1.5|2:fajita:280|taco|shellfish
Vegetable fajitas||58105075 166 3.2 20.4 7.8 2|2:fajita:280|taco|
Taco salad||58101930 179 7.5 16.5 9.3 2.9|1:bowl:340|salad|meat
Chicken quesadilla||58104740 287 14.4 27.3 13 1.9|1:quesadilla:180|flatbread|meat dairy
Steak quesadilla|beef quesadilla|58104730 305 14.1 27.3 15.1 1.9|1:quesadilla:180|flatbread|meat dairy
Vegetable quesadilla||58104750 253 8.1 29.2 11.3 2.2|1:quesadilla:180|flatbread|dairy
Gordita with meat|sope,chalupa,crunchwrap|58104290 296 17 13.1 19.4 1|1:piece:175|flatbread|meat
Cheese pupusa||58105100 256 11.7 22.4 13.2 2.9|1:pupusa:100|flatbread|dairy
Arepa||52220110 267 5.7 30.5 14 2.4|1:arepa:115|flatbread|
Pork tamale||58103125 174 7.4 15.8 9 2.4|1:tamale:140|tamale|meat pork
Chicken tamale||58103130 174 7.4 15.8 9 2.4|1:tamale:140|tamale|meat
Beef empanada|jamaican patty|58116117 333 12.1 27.4 19.2 1.6|1:empanada:105|dumpling|meat
Chicken empanada||58116125 309 12.6 27.4 16.5 1.6|1:empanada:105|dumpling|meat
Cheese or vegetable empanada||58116115 265 5.8 31.5 13.2 3.4|1:empanada:100|dumpling|dairy
Chile relleno||75410500 228 7.8 10.4 17.2 0.7|1:piece:143|chili|dairy
Ceviche||27151030 63 10.5 3.6 0.8 0.5|1:cup:250|fish|
Mexican rice|spanish rice,jollof rice,tomato rice|58163405 185 3.3 31.2 5.3 1.2|1:cup:243|rice|
Black beans and rice|gallo pinto,rice and beans|58160154 160 6 24.4 4.3 5|1:cup:170|rice|
Red beans and rice|rajma chawal,rice and peas|58160150 158 5.9 23.9 4.3 4.3|1:cup:170|rice|
Fried plantain|maduros,tostones|71900200 144 1.3 30.9 3.2 1.6|1:serving:85|banana|
Yuca fries|cassava fries|71930190 269 1.2 34.7 13.9 1.6|1:serving:110|fries|
`;
