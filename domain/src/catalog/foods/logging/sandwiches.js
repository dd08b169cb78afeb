export const SANDWICHES_TABLE = `
Cheese sandwich|sandwich,cheese and pickle sandwich|14640008 325 15.1 29.9 16.1 1.4|1:sandwich:102|sandwich|dairy gluten
Grilled cheese sandwich|cheese toastie,cheese on toast,jaffle|14640125 368 13.4 26.4 23.3 1.2|1:sandwich:116|sandwich|dairy gluten
Peanut butter and jelly sandwich|pb&j,pbj,peanut butter and jam|42302010 361 11.4 45.2 16.6 2.8|1:sandwich:112|sandwich|gluten peanut
Peanut butter sandwich|peanut butter toast|42301010 382 13.9 39.9 20.2 3.2|1:sandwich:92|sandwich|gluten peanut
Almond butter sandwich||42304020 395 14.6 37 20.9 6.9|1:sandwich:92|sandwich|gluten treeNut
Chocolate spread sandwich|nutella sandwich,nutella toast|42305010 362 8 53.8 12.7 3.4|1:sandwich:90|sandwich|gluten
Jam sandwich|jam on toast|58201000 267 5.7 57.5 2.2 1.8|1:sandwich:100|sandwich|gluten
Ham and cheese sandwich|ham and cheese toastie,croque monsieur,panini|27520220 213 14.1 22.4 7.5 1|1:sandwich:135|sandwich|meat pork dairy gluten
Turkey and cheese sandwich||27540040 214 14.2 21.6 7.6 2.4|1:sandwich:135|sandwich|meat dairy gluten
Turkey and cheese sub|subway turkey|27540060 212 13.8 20.6 8.1 0.9|1:small sub:240,1:footlong:480|sandwich|meat dairy gluten
Italian sub|hoagie,subway italian bmt,hero|27560630 313 16.2 16.4 20.1 0.7|1:small sub:240,1:footlong:480|sandwich|gluten
Meatball sub|subway meatball marinara|27510700 207 11.3 21.3 8.2 1.2|1:small sub:240,1:footlong:480|sandwich|meat gluten
Chicken and cheese sub|subway chicken,chicken panini|27540090 208 14.9 20.9 7.2 0.9|1:small sub:240,1:footlong:480|sandwich|meat dairy gluten
Cheesesteak|philly cheese steak,steak and cheese sub|27514030 270 18.4 21.5 12 1|1:sandwich:290|sandwich|meat dairy gluten
Steak sandwich||27514010 249 17.9 25.4 8.1 1.2|1:sandwich:230|sandwich|meat gluten
Club sandwich|turkey club,chicken club|27540127 234 16 18.4 10.6 0.8|1:sandwich:270|sandwich|meat gluten
Roast beef sandwich|roast beef sub|27513010 194 13.9 25.8 3.6 1.2|1:sandwich:115|sandwich|meat gluten
French dip sandwich||27513070 184 13.2 24.5 3.5 1.1|1:sandwich:185|sandwich|meat gluten
Reuben sandwich||27510950 282 10 16.4 19.4 2.2|1:sandwich:215|sandwich|meat gluten
Corned beef sandwich|pastrami sandwich,salt beef sandwich|27510910 259 13.7 25.7 11 1.2|1:sandwich:115|sandwich|meat gluten
Salami and cheese sandwich||27560530 326 15.9 22.6 18.9 1|1:sandwich:135|sandwich|meat dairy gluten
Bologna sandwich||27560130 274 9.9 28.5 13.3 1.2|1:sandwich:115|sandwich|meat gluten
Cuban sandwich|cubano|27520410 228 15.9 16.3 10.7 0.8|1:sandwich:190|sandwich|meat pork gluten
Pulled pork sandwich||27520510 243 15 24.9 8.8 0.8|1:sandwich:180|sandwich|meat pork gluten
Roast pork sandwich|banh mi|27520520 226 17.7 25.4 5.5 1.2|1:sandwich:230|sandwich|meat pork gluten
Barbecue beef sandwich|brisket sandwich|27510130 245 16.5 24.9 8.5 0.8|1:sandwich:180|sandwich|meat gluten
Rib sandwich|mcrib|27520500 223 13.7 26.5 6.5 0.9|1:sandwich:190|sandwich|meat gluten
Sloppy joe||27510100 185 11.3 19.9 6.4 1.1|1:sandwich:185|sandwich|meat gluten
Chicken salad sandwich|chicken mayo sandwich|27540120 246 12.4 18.3 13.7 1|1:sandwich:180|sandwich|meat gluten
Egg salad sandwich|egg mayo sandwich,egg and cress sandwich|32203010 260 10 17.1 16.6 0.8|1:sandwich:180|sandwich|egg gluten
Tuna melt||27550730 233 11 16.9 13.5 0.9|1:sandwich:200|sandwich|fish dairy gluten
Seafood salad sandwich|prawn mayo sandwich,lobster roll|27550800 216 9.9 17.2 11.8 1|1:sandwich:180|sandwich|gluten
Vegetable sandwich|salad sandwich|58200230 119 4.7 20.1 2.2 2.7|1:sandwich:165|sandwich|gluten
Vegetable and cheese sandwich|caprese sandwich|58200240 146 6.5 18.4 5.2 2.4|1:sandwich:185|sandwich|dairy gluten
Sausage sandwich|sausage sizzle,sausage bap,bratwurst in a bun|27560710 300 14.4 23.5 16.3 0.8|1:sandwich:135|hotDog|meat gluten
Grilled chicken wrap|chicken wrap,chicken kathi roll|27540300 252 20.8 17.3 10.4 1.2|1:wrap:240|burrito|meat gluten
Crispy chicken wrap|buffalo chicken wrap,twister|27540210 299 12.7 24.4 16.7 2|1:wrap:240|burrito|meat gluten
Chicken salad wrap|chicken caesar wrap|27540122 269 12.9 17 16.6 1.3|1:wrap:240|burrito|meat gluten
Turkey wrap||27540070 232 12.8 23.3 9.4 1.5|1:wrap:240|burrito|meat gluten
Ham wrap||27520270 230 13.5 22.5 9.4 1.5|1:wrap:240|burrito|meat pork gluten
Tuna wrap||27550755 244 10.6 17 14.8 1.3|1:wrap:240|burrito|fish gluten
Vegetable wrap|hummus wrap|58200250 160 5.4 19.7 6.5 1.8|1:wrap:240|burrito|gluten
Gyro|doner kebab,shawarma,chicken shawarma,lamb kebab wrap,souvlaki pita,kebab|27516010 184 11.2 18.8 6.8 1|1:sandwich:300|pita|meat gluten
Falafel wrap|falafel pita,falafel sandwich|41901030 265 6.2 27 14.8 2.5|1:wrap:260|pita|gluten
Big Mac||27510389 261 11.9 21.5 14.1 1.4|1:burger:205|burger|meat dairy gluten
Quarter Pounder with cheese||27510232 269 15.2 19.7 14.4 1.2|1:burger:200|burger|meat dairy gluten
McDouble||27510388 282 16.2 18 16.2 0.9|1:burger:140|burger|meat dairy gluten
Whopper||27510615 226 11.3 17.3 12.4 1.5|1:burger:270|burger|meat gluten
Whopper with cheese||27510231 268 13.7 17.7 15.8 1.1|1:burger:290|burger|meat dairy gluten
Whopper Jr||27510552 216 10.7 21.1 9.6 1|1:burger:135|burger|meat gluten
Double cheeseburger||27510371 297 18.1 17.7 16.6 0.6|1:burger:155|burger|meat dairy gluten
Large double cheeseburger|double double burger,five guys burger,smash burger|27510401 300 19.6 11.8 18.8 0.4|1:burger:270|burger|meat dairy gluten
Pub cheeseburger|bacon cheeseburger,restaurant burger|27510245 299 18.7 15.3 17.6 0.5|1:burger:210|burger|meat dairy gluten
Double hamburger||27510671 290 19.5 13 17.1 0.5|1:burger:230|burger|meat gluten
Cheeseburger slider||27510191 297 18.1 17.9 16.4 0.6|2:slider:160|burger|meat dairy gluten
Chili burger||27510705 232 14.8 17.7 11 1.5|1:burger:210|burger|meat gluten
Turkey burger||27545100 234 20 20.7 7.7 0.7|1:burger:145|burger|meat gluten
Breakfast roll|breakfast bap,breakfast baguette|34001120 267 12.1 19.4 15.7 0.9|1:roll:300|sandwich|meat egg gluten
Chicken fillet roll|chicken baguette|27540175 269 12.5 28.1 11.7 1.7|1:roll:280|sandwich|meat gluten
Crispy chicken sandwich|fried chicken sandwich,mcchicken,chick fil a sandwich,zinger burger,spicy chicken sandwich|27540146 281 12.2 27.5 13.5 1.7|1:sandwich:180|burger|meat gluten
Grilled chicken sandwich|grilled chicken burger|27540152 226 21.5 19.4 6.2 0.7|1:sandwich:190|burger|meat gluten
Chicken biscuit||27540145 320 10.8 26.4 19.1 2|1:sandwich:155|burger|meat gluten
Fish sandwich|filet o fish,fish burger|27550100 252 15.3 22.9 10.9 0.8|1:sandwich:151|burger|fish gluten
Veggie burger in a bun|black bean burger,beyond burger,impossible burger,vegan burger|41901010 224 13 30.8 5.2 3.5|1:burger:160|burger|gluten
Veggie cheeseburger||41901020 243 14 27.2 8.4 3|1:burger:181|burger|dairy gluten
Chili dog|coney dog|27564440 223 9.9 18.8 12 1.7|1:hot dog:166|hotDog|meat gluten
Corn dog|dagwood dog|27560300 250 8.6 27 12 1|1:corn dog:88|hotDog|meat
Veggie hot dog||27564420 251 15.8 24.3 9.9 3.1|1:hot dog:115|hotDog|gluten
Pigs in blankets||27560350 310 11.4 19.2 20.9 0.7|3:piece:85|hotDog|meat
`;
