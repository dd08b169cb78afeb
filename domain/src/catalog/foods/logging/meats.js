export const MEATS_TABLE = `
Chicken tenders|chicken strips,chicken fingers,goujons,popcorn chicken|24198741 271 19.2 17.2 13.9 1.2|3:piece:135|poultry|meat
Breaded chicken fillet|chicken schnitzel,chicken katsu,chicken cutlet,milanesa|24198677 240 14.6 14.9 13.6 1.7|1:fillet:150|poultry|meat
Buffalo wings|hot wings,buffalo chicken wings|24168000 272 16.8 6.2 20.2 0.1|6:wing:210|poultry|meat
Barbecue wings||24168001 276 16.9 13.1 17.4 0.2|6:wing:210|poultry|meat
Fried chicken wings||24167220 323 17.8 15 21.3 0.3|4:wing:140|poultry|meat
Boneless wings||24168030 282 12.4 20 16.9 0.9|6:piece:180|poultry|meat
Fried chicken breast|kfc chicken breast|24127220 273 19.3 10.7 16.9 0.3|1:piece:175|poultry|meat
Fried chicken thigh|kfc thigh,karaage|24157320 294 16.3 13 19.7 0.3|1:piece:110|poultry|meat
Fried chicken drumstick|kfc drumstick|24147320 288 17.8 12.1 18.8 0.6|1:piece:85|poultry|meat
Grilled chicken leg|tandoori chicken,jerk chicken,peri peri chicken,nandos chicken|24134100 228 22.6 0 14.5 0|1:piece:140|poultry|meat
Grilled chicken breast with sauce|chicken tikka|24123310 202 21.1 7.3 9.2 0.2|1:piece:175|poultry|meat
Rotisserie chicken breast||24122170 175 26.4 0.1 7.7 0|1:piece:130|poultry|meat
Sliced chicken|deli chicken|25230320 98 17.4 2.9 1.9 0|3:slice:56|poultry|meat
Chicken liver||25110450 189 20 6.5 8.7 0.2|1:serving:85|poultry|meat
Roast turkey||24201330 183 27.5 0 7.5 0|1:serving:120|poultry|meat
Peking duck|crispy duck|24302010 154 5.3 6.5 11.8 0.3|1:serving:120|poultry|meat
Turkey bacon||24208500 368 29.5 4.2 25.9 0|2:slice:22|bacon|meat
Chicken or turkey sausage||25221830 193 19.6 1.1 12.2 0|1:sausage:75|meat|meat
Fillet steak|filet mignon,beef tenderloin,eye fillet|21103180 196 30.5 0 8.2 0|1:steak:160|steak|meat
Strip steak|new york strip|21102190 262 26.2 0 16.6 0|1:steak:240|steak|meat
T-bone steak|porterhouse|21103160 274 25.2 0 18.4 0|1:steak:300|steak|meat
Flank steak|skirt steak,carne asada|21101160 243 29.1 0 14.1 0|1:steak:160|steak|meat
Rump steak|round steak|21102140 166 29.7 0 4.2 0|1:steak:160|steak|meat
Country-fried steak|chicken fried steak|21104110 306 19.9 7.9 21.1 0.3|1:steak:160|steak|meat
Roast beef|prime rib,topside|21401000 206 29.1 0 9.7 0|1:serving:120|steak|meat
Pot roast|braised beef,barbacoa|21407000 251 28.4 0 15.3 0|1:serving:120|steak|meat
Ground beef, cooked|mince,hamburger meat|21500100 261 25.6 0 16.8 0|1:serving:110|steak|meat
Bison||23326100 178 25.2 0 8.6 0|1:serving:110|steak|meat
Lamb chop|lamb cutlet,rack of lamb|23101000 264 27.4 0 16.3 0|1:chop:90|steak|meat
Breaded pork chop|pork schnitzel,tonkatsu|22101310 229 25.1 7.2 10.6 0.4|1:chop:120|steak|meat pork
Beef short ribs|galbi|21304200 253 18.2 12.1 14.1 0.3|1:serving:120|meat|meat
Oxtail||21301000 257 25.9 0 16.5 0|1:serving:120|meat|meat
Goat meat||23150100 142 26.9 0 3 0|1:serving:120|meat|meat
Rabbit||23310000 204 30.1 0 8.3 0|1:serving:120|meat|meat
Pulled pork|barbecue pork|27120030 226 17.6 12.2 11.3 0.3|1:serving:120|meat|meat pork
Barbecue pork ribs|baby back ribs|22701000 254 16.2 12.1 15.1 0.3|1:serving:200|meat|meat pork
Carnitas||22002050 271 24.6 0 18.3 0|1:serving:120|meat|meat pork
Roast pork|pork loin,pork shoulder|22400100 181 26.6 0 7.5 0|1:serving:120|meat|meat pork
Pork belly||22708020 404 26.6 0 32.2 0|1:serving:120|meat|meat pork
Ham steak|gammon,baked ham|22311000 117 19 1.6 3.9 0|1:serving:120|meat|meat pork
Back bacon|canadian bacon,bacon rashers|22501010 146 28.3 1.8 2.8 0|2:slice:46|bacon|meat pork
Prosciutto|parma ham,serrano ham,jamon|22311450 195 27.8 0.3 8.3 0|2:slice:30|meat|meat pork
Corned beef|silverside|21416000 251 18.2 0.5 19 0|1:serving:60|meat|meat
Pastrami||25221215 147 21.8 0.4 5.8 0|1:serving:56|meat|meat
Bologna|devon,polony|25220410 281 10.3 6.3 23.8 0|2:slice:56|meat|meat
Mortadella||25221210 311 16.4 3 25.4 0|2:slice:30|meat|meat
Canned luncheon meat|spam|25230530 315 13.4 4.6 26.6 0|1:slice:57|meat|meat
Liver pate||25112200 201 13.4 6.5 13.1 0|2:tbsp:26|meat|meat
Frankfurter|wiener,hot dog sausage|25210210 310 11.7 2.9 28 0|1:sausage:57|meat|meat
Italian sausage||25221350 317 18.2 2.1 26.2 0|1:sausage:75|meat|meat
Kielbasa|polish sausage,smoked sausage|25221310 337 12.4 5 29.7 0|1:sausage:75|meat|meat
Beef sausage|snag,boerewors|25220105 341 13.3 3.4 28.7 0|1:sausage:75|meat|meat
Black pudding|blood sausage|25220210 379 14.6 1.3 34.5 0|2:slice:60|meat|meat
White pudding|scrapple|25221610 227 8.6 15 14.8 0.3|2:slice:60|meat|meat pork
`;
