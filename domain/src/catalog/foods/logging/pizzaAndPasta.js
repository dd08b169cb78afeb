export const PIZZA_AND_PASTA_TABLE = `
Thin-crust cheese pizza|margherita pizza,neapolitan pizza|58106220 266 11.4 33.3 9.7 2.3|2:slice:172|pizza|dairy gluten
Deep-pan cheese pizza|deep dish pizza|58106230 271 10.8 33.2 10.5 2.2|2:slice:264|pizza|dairy gluten
Stuffed-crust pizza||58106233 274 12.2 30 11.6 1.7|2:slice:296|pizza|dairy gluten
Thin-crust pepperoni pizza||58106550 282 11.7 32 11.9 2.3|2:slice:182|pizza|meat dairy gluten
Deep-pan pepperoni pizza||58106560 287 11.5 31.8 12.6 2.2|2:slice:278|pizza|meat dairy gluten
Vegetable pizza|mushroom pizza|58106325 242 10.3 30.7 8.7 2.2|2:slice:266|pizza|dairy gluten
Sausage, ham or chicken pizza|bbq chicken pizza|58106625 280 11.5 30.6 12.3 2.3|2:slice:276|pizza|meat dairy gluten
Meat feast pizza|meat lovers pizza|58106655 274 13.8 26.6 12.4 1.8|2:slice:300|pizza|meat dairy gluten
Supreme pizza|capricciosa|58106725 248 11.5 28.4 9.8 2|2:slice:288|pizza|meat dairy gluten
Hawaiian pizza|ham and pineapple pizza|58106755 234 11 28.2 8.6 1.9|2:slice:300|pizza|meat pork dairy gluten
White pizza|four cheese pizza,pizza bianca|58107205 285 12.4 27.6 13.7 1.1|2:slice:184|pizza|dairy gluten
Gluten-free cheese pizza||58109100 264 8.7 26.5 13.6 2.5|2:slice:238|pizza|dairy
Pizza without cheese|vegan pizza,pizza marinara|58107050 276 7.5 31 13.7 1.8|2:slice:150|pizza|gluten
Calzone|stromboli|58108010 343 14.8 31.3 17.7 1.4|1:calzone:280|pizza|meat dairy gluten
Pizza rolls|totinos|58108050 345 9.2 53.4 10.5 1.3|6:piece:85|pizza|dairy gluten
Pizza pocket|hot pocket|58126150 260 10.3 27.9 11.9 1.6|1:pocket:128|pizza|dairy gluten
Spaghetti bolognese|spag bol,pasta bolognese,spaghetti with meat sauce,ragu|58146322 125 5.9 19.1 2.6 1.6|1:plate:375,1:cup:250|pasta|meat gluten
Pasta with tomato sauce|spaghetti marinara,penne arrabbiata,pasta pomodoro|58146222 106 3.7 19.9 1.2 1.8|1:plate:375,1:cup:250|pasta|gluten
Chicken pasta with tomato sauce||58146342 118 6 19.1 1.7 1.6|1:plate:375,1:cup:250|pasta|meat gluten
Seafood pasta with tomato sauce|frutti di mare|58146361 166 5.2 18 8 1.5|1:plate:375,1:cup:250|pasta|gluten
Fettuccine Alfredo|creamy pasta,alfredo pasta,cacio e pepe|58146381 204 3.7 15.6 13.9 0.9|1:plate:375,1:cup:250|pasta|dairy gluten
Chicken Alfredo|creamy chicken pasta,chicken fettuccine alfredo|58146421 206 5.8 15.4 13.3 0.9|1:plate:375,1:cup:250|pasta|meat dairy gluten
Pasta carbonara|spaghetti carbonara,carbonara,creamy pasta with meat|58146401 213 5.7 15.4 14.1 0.9|1:plate:375,1:cup:250|pasta|meat dairy gluten
Creamy seafood pasta|shrimp alfredo,shrimp pasta,salmon pasta|58146441 202 5.4 15.7 12.8 0.9|1:plate:375,1:cup:250|pasta|dairy gluten
Pasta bake with meat|baked ziti,pastitsio|58146120 147 7.6 13.3 7.1 0.8|1:plate:375,1:cup:250|pasta|meat gluten
Tomato and cheese pasta bake|penne alla vodka|58146150 119 3.7 15 4.8 1.7|1:plate:375,1:cup:250|pasta|dairy gluten
Pasta with vegetables|pasta primavera|58146160 144 4.5 23.1 3.5 2.3|1:plate:375,1:cup:150|pasta|gluten
Pasta e fagioli||58147110 125 5.2 20.9 2.3 3|1:plate:375,1:cup:227|pasta|gluten
Vegetable lasagna||58130320 188 11.2 14.5 9.4 1.2|1:piece:250|pasta|gluten
Chicken lasagna||58130140 205 13.7 14 10.4 1|1:piece:250|pasta|meat gluten
Meat ravioli in tomato sauce||58131320 148 8.7 14.5 6.2 1|1:plate:375,1:cup:250|pasta|meat gluten
Spinach and ricotta ravioli||58131610 117 5.2 16.8 3.4 1.2|1:plate:375,1:cup:250|pasta|dairy gluten
Cheese tortellini in tomato sauce||58134620 149 6.2 23 3.6 1.6|1:plate:375,1:cup:250|pasta|dairy gluten
Cheese tortellini in cream sauce||58134660 153 5.8 16.7 7 0.5|1:plate:375,1:cup:250|pasta|dairy gluten
Spinach cannelloni||58134810 157 6.3 18.4 6.5 1.1|1:plate:208|pasta|gluten
Manicotti||58133120 153 7.6 16.2 6.6 0.9|1:plate:235|pasta|gluten
Stuffed shells||58134120 146 7 16.9 5.8 0.9|3:shell:255|pasta|gluten
Gnocchi||58122220 135 2.4 17.2 6.3 1|1:plate:280,1:cup:188|pasta|gluten
Boxed macaroni and cheese|kraft mac and cheese,kraft dinner|58145112 179 4.6 22.2 8 1|1:cup:230|pasta|dairy gluten
Cheeseburger macaroni|hamburger helper|58145136 144 8.2 10.3 7.6 0.3|1:cup:230|pasta|meat dairy gluten
Pasta salad||58148114 133 3.7 20.9 3.7 1.6|1:cup:204|pasta|gluten
Macaroni salad||58148110 221 4.5 24.6 11.5 1.4|1:cup:204|pasta|gluten
Tuna pasta salad||58148130 200 6.7 20.9 9.9 1.2|1:cup:204|pasta|fish gluten
Chicken pasta salad||58148170 213 7.8 20.9 10.8 1.2|1:cup:204|pasta|meat gluten
Tuna noodle casserole|tuna pasta bake,tuna mornay|27250610 168 10.1 15.4 7.3 0.7|1:plate:375,1:cup:224|pasta|fish gluten
Beef stroganoff with noodles||27212350 129 7.8 9 6.8 0.7|1:plate:375,1:cup:256|pasta|meat dairy gluten
Gluten-free pasta, cooked||56140100 179 3.2 38 1 1.4|1:cup:140|pasta|
Risotto||58164520 166 5.2 20 7 0.3|1:plate:300,1:cup:204|pan|dairy
Mushroom or vegetable risotto||58165020 146 4.7 18.6 5.7 1.1|1:plate:300,1:cup:262|pan|dairy
Arancini|rice croquette|58161710 154 3.4 20.1 6.6 0.9|2:piece:124|falafel|
`;
