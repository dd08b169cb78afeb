export const SOUTH_ASIAN_TABLE = `
Dal|dhal,daal,dahl,dal tadka,dal fry,moong dal,toor dal,lentil dal|41305050 145 8.6 19.2 4.3 7.5|1:bowl:240,1:katori:150|curry|
Lentil curry|dal makhani|41311030 111 3.7 12.3 5.7 3.4|1:serving:300,1:cup:240|curry|
Dal with rice|dal chawal,dal bhat|41311040 118 3.3 18.6 3.5 2.2|1:plate:400,1:cup:200|curry|
Chicken curry|curry,chicken madras,chicken jalfrezi,chicken vindaloo,thai green curry,thai red curry|27146150 107 6.5 6.5 6.5 1.4|1:serving:300,1:cup:240|curry|meat
Creamy chicken curry|butter chicken,chicken tikka masala,chicken korma,murgh makhani|27143000 157 19.8 2.8 7.5 0|1:serving:300,1:cup:241|curry|meat dairy
Chicken curry with rice|japanese curry|27146155 116 5 15.1 4 1|1:plate:450,1:cup:200|curry|meat
Lamb or beef curry|lamb rogan josh,mutton curry,goat curry,keema,massaman curry,beef rendang|27116100 113 7.6 6.5 6.6 1.4|1:serving:300,1:cup:240|curry|meat
Lamb or beef curry with rice||27116110 119 5.6 15.1 4 1|1:plate:450,1:cup:200|curry|meat
Fish or shrimp curry||27150320 93 4.9 6.7 5.4 1.4|1:serving:300,1:cup:240|curry|fish shellfish
Fish curry with rice||27150325 107 4 15.2 3.4 1|1:plate:450,1:cup:200|curry|fish
Vegetable curry|sabzi,aloo gobi,bhindi masala,baingan bharta,bombay potato|75440600 86 1.6 8.8 5.3 1.8|1:serving:300,1:cup:240|curry|
Vegetable curry with rice||75440610 103 2 16.5 3.3 1.3|1:plate:450,1:cup:200|curry|
Palak paneer|saag paneer,paneer curry|72125310 101 5.4 4.3 7 0.9|1:serving:300,1:cup:200|curry|dairy
Chickpea and spinach curry|chana saag,chickpea curry,chana masala,chole|72125500 89 4.1 8.8 4.3 3|1:serving:300,1:cup:245|curry|
Rajma|bean curry,beans in tomato gravy|41202505 101 6.4 18.8 0.5 6.4|1:serving:300,1:cup:255|curry|
Sambar|sambhar|41311020 86 4.3 11.8 2.7 4|1:bowl:240,1:katori:150|soup|
Chicken biryani||27243100 104 7.2 13.6 2.4 1.1|1:plate:350,1:cup:196|rice|meat
Lamb biryani|mutton biryani,beef biryani|27213010 145 8.5 12.2 6.8 1|1:plate:350,1:cup:196|rice|meat
Vegetable biryani||58160000 109 1.9 17.9 3.2 1.2|1:plate:350,1:cup:172|rice|
Pilau rice|rice pilaf,pulao,jeera rice|58162310 137 3.3 24.1 3 0.4|1:cup:206|rice|
Khichdi|rice and lentils,mujaddara,pongal|58160810 115 5.8 22.4 0.3 4.3|1:plate:350,1:cup:198|rice|
Yellow rice|saffron rice,lemon rice|56205150 88 1.8 19.1 0.5 0.5|1:cup:158|rice|
Upma||58174000 87 2 13.8 2.6 1.3|1:bowl:170|bowl|
Idli|idly|55702000 128 6.4 25 0.3 5.8|2:idli:76|plate|
Dosa|uttapam|55702100 210 5.7 37 4 1.8|1:dosa:80|flatbread|
Masala dosa||58174100 184 5.5 30.8 4.3 2.2|1:dosa:267|flatbread|
Paratha|aloo paratha,roti canai,parotta,thepla|51300185 326 6.4 45.4 13.2 9.6|1:paratha:70|flatbread|gluten
Puri|poori,bhatura|51300180 409 6.8 39.2 24.9 3.5|2:puri:72|flatbread|gluten
Papadum|poppadom,papad|41311000 371 25.6 59.9 3.2 18.6|2:piece:18|flatbread|
Samosa||58124500 310 5.1 33.2 17.5 1.8|1:samosa:75|dumpling|gluten
Pakora|onion bhaji,bhajiya|75440400 125 4.9 16.2 4.8 3.2|4:piece:96|falafel|
Vada|medu vada|58175000 266 12.8 33.2 9.7 5.8|2:piece:60|falafel|
Barfi|burfi,peda,kaju katli,mithai|13252500 284 5.4 40.4 11.4 0.4|1:piece:30|candy|dairy
Ladoo|laddu|91718300 411 6.9 46.7 22.2 4|1:piece:40|candy|
Kheer|phirni,payasam|13210450 144 3.6 25.1 3.1 0.3|1:bowl:130|bowl|dairy
`;
