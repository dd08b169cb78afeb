export const DESSERTS_TABLE = `
Carrot cake||53104260 374 2.5 51.8 17.5 1.1|1:slice:110|cake|gluten
Red velvet cake||53116520 355 2.8 54.4 14.6 1.2|1:slice:110|cake|gluten
Vanilla cake with icing|birthday cake,cake,victoria sponge|53120270 359 2.4 55 14.3 0.4|1:slice:110|cake|gluten
Lemon cake|lemon drizzle|53114100 339 2.4 51.9 13.5 0.4|1:slice:110|cake|gluten
Black Forest cake||53102800 228 3.5 31.3 10.7 1.7|1:slice:110|cake|gluten
Sponge cake||53118100 290 5.4 61 2.7 0.5|1:slice:65|cake|gluten
Pound cake|madeira cake|53116000 353 5 53.6 14 0.6|1:slice:60|cake|gluten
Angel food cake||53101100 257 6.1 58.7 0.3 0.2|1:slice:60|cake|gluten
Fruit cake|christmas cake|53110000 324 2.9 61.6 9.1 3.7|1:slice:60|cake|gluten
Gingerbread||53111000 276 3.6 45.3 9.2 1|1:slice:70|cake|gluten
Swiss roll|jelly roll|53113000 285 3.1 64.5 1.5 0.8|1:slice:50|cake|gluten
Tres leches cake||53118550 270 6.4 42 8.7 0.3|1:slice:150|cake|gluten
Strawberry shortcake||53123070 214 3.3 40.1 4.7 0.9|1:slice:110|cake|gluten
Coffee cake|crumb cake|53610100 396 6.5 51.3 18.4 1.4|1:slice:65|cake|gluten
Coconut cake|lamington|53104400 368 2.5 54.5 15.7 1.3|1:slice:110|cake|gluten
Strawberry cheesecake|fruit cheesecake|53104550 387 4.8 38.2 23.9 0.6|1:slice:140|cake|dairy gluten
Chocolate cheesecake||53104600 394 5.7 35.5 26.1 1.6|1:slice:125|cake|dairy gluten
Tiramisu||13252600 353 5.7 29.4 23.9 0.6|1:piece:150|cake|dairy gluten
Chocolate cupcake||53105270 345 3.3 52.2 15.2 1.6|1:cupcake:75|cupcake|gluten
Vanilla cupcake|cupcake,fairy cake|53120272 353 2.6 53.8 14.2 0.4|1:cupcake:65|cupcake|gluten
Snack cake|twinkie|53109200 374 3.5 64 11.5 1|1:cake:45|cake|gluten
Pumpkin pie||53347000 249 4.8 36.3 9.8 1.7|1:slice:150|pie|gluten
Pecan pie||53385000 449 6 49.5 25.2 1.9|1:slice:150|pie|gluten treeNut
Cherry pie||53305000 311 3 40.9 15.3 1.9|1:slice:150|pie|gluten
Blueberry pie||53304000 300 2.8 38 15.5 2.5|1:slice:150|pie|gluten
Key lime pie||53305800 322 5.8 42.2 14.9 0.3|1:slice:150|pie|gluten
Lemon meringue pie||53381000 294 4.5 43.7 11.3 1.1|1:slice:150|pie|egg gluten
Banana cream pie|banoffee pie|53341000 284 2.4 32.4 16.2 0.7|1:slice:150|pie|dairy gluten
Lemon tart|lemon pie|53305700 280 2.4 31.5 16.2 0.7|1:slice:110|pie|gluten
Custard tart|egg tart|53344000 210 5.5 20.8 11.6 1.6|1:tart:90|pie|dairy gluten
Fruit tart||53300200 316 3 42.6 16.1 2.6|1:tart:125|pie|gluten
Apple crumble|apple crisp|53415100 215 2.8 30.2 9.6 2.7|1:serving:125|pie|gluten
Peach cobbler||53410800 217 2.2 33 8.7 1.7|1:serving:125|pie|gluten
Bakery chocolate chip cookie||53206020 505 5.8 59.2 29 2.5|1:cookie:70|cookie|gluten
Chocolate sandwich cookie, like Oreo|oreo,oreo cookie,bourbon biscuit|53209015 464 5.2 71 19.1 2.9|3:cookie:36|cookie|gluten
Vanilla sandwich cookie|custard cream,golden oreo|53243000 483 4.5 72.1 20 1.5|3:cookie:36|cookie|gluten
Chocolate-coated biscuit|tim tam,chocolate digestive,penguin bar|53209005 507 4.5 67.9 24.2 2.3|2:biscuit:36|cookie|gluten
Plain tea biscuit|marie biscuit,rich tea,parle g,arrowroot biscuit|53241510 406 7 70.5 10.6 3.5|3:biscuit:21|cookie|gluten
Graham crackers|digestive biscuit|54102010 430 6.7 77.7 10.6 3.4|2:piece:30|cookie|gluten
Oat cookie|oatmeal cookie,hobnob,anzac biscuit|53233000 450 6.2 68.7 18.1 2.8|1:cookie:30|cookie|gluten
Oatmeal raisin cookie||53233010 450 6.2 68.7 18.1 2.8|1:cookie:30|cookie|gluten
Peanut butter cookie||53234000 473 8.9 58.1 23.8 2.1|1:cookie:30|cookie|gluten peanut
Sugar cookie|butter cookie,snickerdoodle|53241500 464 5.3 67.3 19.6 1.3|1:cookie:30|cookie|gluten
Shortbread||53239000 514 5.4 63.8 26.2 1.3|2:piece:30|cookie|gluten
Ginger biscuit|gingersnap,ginger nut,biscoff|53223000 416 5.6 76.9 9.8 2.2|3:biscuit:24|cookie|gluten
Biscotti||53203500 373 7.6 67 8.4 1.4|1:piece:32|cookie|gluten
Fig roll|fig newton,fig bar|53220030 348 3.7 70.9 7.3 4.6|2:piece:32|cookie|gluten
Coconut macaroon||53225000 460 3 61.2 22.6 5.1|1:piece:24|cookie|
Almond cookie|macaron,amaretti|53202000 514 5.4 63.8 26.2 1.3|2:piece:28|cookie|treeNut
Wafer biscuit||53242000 502 3.8 70.6 23.2 1.6|3:wafer:27|cookie|gluten
Animal crackers||53240000 446 6.9 74.1 13.8 1.1|1:handful:30|cookie|gluten
Fortune cookie||53222010 378 4.2 84 2.7 1.6|1:cookie:8|cookie|gluten
Blondie||53205250 405 4.8 63.9 16.3 2.1|1:piece:50|cookie|gluten
Lemon bar|lemon slice|53224250 437 5.1 62.6 18.9 0.8|1:piece:50|cookie|gluten
Crisped rice treat|rice krispies treat,lcm bar|53226500 417 3.4 80.5 9 0|1:bar:22|grain|
Cookie dough||53200100 435 5 54.5 22.4 0.9|2:tbsp:32|cookie|gluten
Meringue|pavlova shell|32401000 324 7.2 75.3 0 0|1:piece:22|plate|egg
Ice cream with mix-ins|cookie dough ice cream,cookies and cream ice cream,mint chocolate chip ice cream,ben and jerrys|13110102 242 3.7 30.5 11.8 1|2:scoop:135|iceCream|dairy
Strawberry ice cream||19271 192 3.2 27.6 8.4 0.9|2:scoop:135|iceCream|dairy
Light ice cream||13130100 174 4.4 25.4 6.1 0.2|2:scoop:135|iceCream|dairy
Gelato|kulfi|13110460 249 3.5 22.3 16.2 0|2:scoop:135|iceCream|dairy
Hot fudge sundae||13121300 243 3.7 31.9 11.2 1.1|1:sundae:180|iceCream|dairy
Banana split||13121120 199 2.4 32.6 6.9 1|1:serving:490|iceCream|dairy
Soft serve with candy|mcflurry,blizzard|13130700 176 4 26.2 6.1 0.2|1:cup:215|iceCream|dairy
Soft-serve cone|mr whippy|13120782 189 4.9 31.4 4.9 0.4|1:cone:125|softServe|dairy gluten
Ice cream cone||13120730 215 3.7 25.8 10.8 0.8|1:cone:125|softServe|dairy gluten
Wrapped ice cream cone|cornetto|13120790 354 5.2 34.4 21.9 1|1:cone:95|softServe|dairy gluten
Chocolate-coated ice cream bar|magnum,choc ice,klondike|13120100 331 4.1 24.5 24.1 0.8|1:bar:85|iceCream|dairy
Ice cream sandwich||13120500 264 4.3 35.9 11.8 1.4|1:sandwich:75|iceCream|dairy
Sherbet||13150000 144 1.1 30.4 2 1.3|2:scoop:135|iceCream|dairy
Sorbet||63430150 110 0.8 27.1 0.1 0.5|2:scoop:135|iceCream|
Dairy-free ice cream|vegan ice cream|41480020 159 0.9 18.2 9.3 0.1|2:scoop:135|iceCream|
Ice pop|popsicle,ice lolly,icy pole|91611000 79 0 19.2 0.2 0|1:pop:50|shavedIce|
Shaved ice|snow cone,granita|91621000 128 0.4 32.6 0 0|1:cup:200|shavedIce|
Chocolate pudding||13230130 142 2.1 23 4.6 0|1:tub:110|custard|dairy
Vanilla pudding||13230110 130 1.4 22.6 3.8 0|1:tub:110|custard|dairy
Custard||13210300 97 5.1 11 3.6 0|1:serving:130|custard|dairy
Flan|creme caramel|13210350 178 5.2 28.2 4.9 0|1:serving:130|custard|dairy
Creme brulee|panna cotta|13210370 113 4.1 17.9 2.8 0|1:serving:130|custard|dairy
Chocolate mousse||13250000 212 4.2 16.2 15.1 0.6|1:serving:85|custard|dairy
Bread pudding|bread and butter pudding|13210110 156 5.6 23.5 4.9 1|1:serving:100|custard|dairy
Banana pudding||13241000 160 2.6 28 4.3 0.7|1:serving:130|custard|dairy
Tapioca pudding|sago|13230500 130 1.9 21.7 3.9 0|1:tub:110|custard|dairy
Trifle||13252590 169 3.5 23.2 7.2 0.4|1:serving:150|custard|dairy
Gelatin dessert|jello,jell o|91501010 60 1.2 14.2 0 0|1:serving:120|custard|
Mochi||55701000 279 2.5 53.6 6.5 0.7|1:piece:44|plate|
`;
