export const ALCOHOL_TABLE = `
Light beer|bud light,coors light,miller lite,michelob ultra,mid strength beer|93102000 29 0.2 1.6 0 0|12:fl oz:360,1:pint:480|beer|
Strong beer|ipa,craft beer,imperial stout|93102300 58 0.9 0.3 0 0|12:fl oz:360,1:pint:480|beer|
Alcohol-free beer|non alcoholic beer,na beer|92803000 37 0.2 8.1 0.1 0|12:fl oz:360,1:pint:480|beer|
Hard seltzer|white claw,truly|93106600 24 0.1 0.6 0 0|12:fl oz:360|cup|
Hard lemonade|alcopop,smirnoff ice,twisted tea|93106000 68 0 10.1 0 0|12:fl oz:360|cup|
Sparkling wine|prosecco,champagne,cava|93401005 75 0.1 2.3 0 0|5:fl oz:150|whiteWine|
Rose wine||93401030 83 0.4 3.8 0 0|5:fl oz:150|wine|
Dessert wine|port,sherry|93402000 160 0.2 13.7 0 0|3:fl oz:90|wine|
Sangria||93404550 85 0 7.2 0 0|8:fl oz:240|wine|
Mulled wine|gluhwein|93406000 96 0.1 6.2 0.1 0.1|5:fl oz:150|wine|
Wine spritzer||93405000 49 0 1.6 0 0|8:fl oz:240|whiteWine|
Mimosa|bucks fizz,bellini|93301115 64 0.4 6.5 0.2 0.2|5:fl oz:150|whiteWine|
Sake|rice wine|93401100 134 0.5 5 0 0|3:fl oz:90|spirits|
Cocktail|aperol spritz|93301000 89 0 7.8 0.2 0|1:glass:225|cocktail|
Margarita||93301100 122 0.1 16.1 0.1 0|1:glass:225|cocktail|
Frozen margarita||93301510 122 0.1 16.1 0.1 0|1:glass:225|cocktail|
Martini||93301110 201 0.1 0.1 0 0|1:glass:120|cocktail|
Flavored martini|espresso martini,cosmopolitan|93301111 187 0.1 6.4 0 0.1|1:glass:120|cocktail|
Mojito||93301125 61 0.1 2.5 0 0.2|1:glass:225|cocktail|
Daiquiri||93301040 119 0.1 15.6 0.1 0.1|1:glass:225|cocktail|
Pina colada||93301200 151 0.4 19.5 2.1 0.1|1:glass:225|cocktail|
Bloody Mary||93301030 73 0.7 3.8 0.2 0.4|1:glass:225|cocktail|
Moscow mule||93301127 91 0 8.6 0 0|1:glass:225|cocktail|
Mai tai||93301310 149 0.2 16.5 0.1 0.1|1:glass:180|cocktail|
Long Island iced tea||93301360 107 0 8.7 0.1 0|1:glass:225|cocktail|
Manhattan|negroni|93301090 222 0 1.8 0 0|1:glass:120|cocktail|
Screwdriver|vodka and orange|93301140 92 0.6 7.7 0.3 0.2|1:glass:225|cocktail|
Vodka cranberry||93301032 98 0 10.2 0.1 0|1:glass:225|cocktail|
Gin and tonic|g&t|93301060 84 0 6.6 0 0|1:glass:225|spirits|
Rum and cola|rum and coke,cuba libre|93301190 89 0 7.8 0.2 0|1:glass:225|spirits|
Whiskey and cola|jack and coke,whisky and coke,bourbon and coke|93301182 89 0 7.8 0.2 0|1:glass:225|spirits|
Vodka soda||93301211 59 0 0 0 0|1:glass:225|spirits|
Vodka tonic||93301218 84 0 6.6 0 0|1:glass:225|spirits|
Vodka and energy drink|vodka red bull|93301216 90 0.3 7.7 0 0|1:glass:225|spirits|
Old fashioned||93301130 164 0.2 6.1 0 0.5|1:glass:90|spirits|
Whiskey sour||93301160 123 0.1 16.1 0.1 0|1:glass:120|spirits|
White Russian||93301250 181 2.1 11.2 7.9 0|1:glass:120|spirits|
Whiskey|whisky,bourbon,scotch|93502000 231 0 0 0 0|1:shot:42|spirits|
Tequila|mezcal|93505100 231 0 0 0 0|1:shot:42|spirits|
Brandy|cognac|93501000 231 0 0 0 0|1:shot:42|spirits|
Liqueur|amaretto,jagermeister,limoncello,schnapps|93201000 279 0 33.2 0.1 0|1:shot:45|spirits|
Cream liqueur|baileys,irish cream|93201010 296 0.1 33.5 2.7 0|1:shot:45|spirits|dairy
`;
