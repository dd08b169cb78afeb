export const COFFEE_AND_TEA_TABLE = `
Latte|caffe latte,flat white,cortado,cafe au lait|92101900 43 2.8 4.3 1.6 0|16:fl oz:480,12:fl oz:360|coffee|dairy
Skinny latte|nonfat latte,skim latte|92101901 30 2.9 4.4 0.1 0|16:fl oz:480,12:fl oz:360|coffee|dairy
Flavored latte|vanilla latte,caramel latte,pumpkin spice latte,caramel macchiato,hazelnut latte|92101904 55 2.7 7.5 1.6 0|16:fl oz:496,12:fl oz:372|coffee|dairy
Cappuccino||92161000 27 1.7 2.8 1 0|12:fl oz:360,8:fl oz:240|coffee|dairy
Skinny cappuccino||92161001 19 1.8 2.8 0.1 0|12:fl oz:360,8:fl oz:240|coffee|dairy
Mocha|caffe mocha,white chocolate mocha|92101950 64 2.6 10.2 1.5 0|16:fl oz:496,12:fl oz:372|coffee|dairy
Skinny mocha||92101955 52 2.6 10.2 0.1 0|16:fl oz:496,12:fl oz:372|coffee|dairy
Macchiato|piccolo|92101810 23 1.2 2.7 0.8 0|2:fl oz:60|coffee|dairy
Cafe con leche|filter kaapi|92101850 40 1.7 5.6 1.1 0|8:fl oz:248|coffee|dairy
Coffee with milk|white coffee,coffee with cream,coffee with creamer|92130010 14 0.1 1.9 0.7 0|12:fl oz:360,8:fl oz:240|coffee|dairy
Coffee with milk and sugar|coffee with cream and sugar,double double|92130000 27 0.1 5.1 0.7 0|12:fl oz:372,8:fl oz:248|coffee|dairy
Hot chocolate with whipped cream||11512100 101 2.7 16.2 2.8 0|12:fl oz:372|coffee|dairy
Latte with plant milk|oat milk latte,almond milk latte,soy milk latte,oat flat white|92101903 28 1 2.8 1.4 0.1|16:fl oz:480,12:fl oz:360|coffee|
Mocha with plant milk|oat milk mocha,soy mocha|92101960 50 0.9 8.8 1.2 0.1|16:fl oz:496,12:fl oz:372|coffee|
Coffee with sugar||92130020 16 0.1 4 0 0|12:fl oz:372,8:fl oz:248|coffee|
Decaf coffee||92111010 0 0.1 0 0 0|12:fl oz:360,8:fl oz:240|coffee|
Instant coffee|nescafe|92103000 3 0.1 0.6 0 0|8:fl oz:240|coffee|
Turkish coffee|greek coffee|92101600 27 0.1 6.5 0 0|2:fl oz:62|coffee|
Iced coffee, black|cold brew coffee,iced americano|92102400 1 0.1 0 0 0|16:fl oz:480,12:fl oz:360|cup|
Iced latte with plant milk|iced oat milk latte,iced almond milk latte|92102502 24 1.4 2.8 0.8 0.1|16:fl oz:480,12:fl oz:360|cup|
Iced tea, unsweetened|ice tea|92308020 1 0 0.3 0 0|16:fl oz:480,12:fl oz:360|cup|
Sweet tea||92308000 32 0 7.9 0 0|16:fl oz:496,12:fl oz:372|cup|
Iced tea, bottled|snapple,lipton ice tea,peach tea|92309000 45 0 10.8 0.2 0|16:fl oz:496,12:fl oz:372|cup|
Iced green tea|arizona|92309500 27 0 6.2 0.2 0|16:fl oz:496,12:fl oz:372|cup|
Iced tea lemonade|arnold palmer|92307500 34 0.2 9.2 0.1 0.3|16:fl oz:480,12:fl oz:360|cup|
Kombucha||92306920 16 0.1 4 0 0|16:fl oz:496,12:fl oz:372|cup|
Iced coffee with milk and sugar|vietnamese coffee,cold coffee|92102450 31 0.2 4.9 1.1 0|16:fl oz:496,12:fl oz:372|cup|dairy
Iced latte||92102500 27 1.8 2.8 1 0|16:fl oz:480,12:fl oz:360|cup|dairy
Iced flavored latte|iced vanilla latte,iced caramel macchiato|92102503 40 1.7 6.1 1 0|16:fl oz:496,12:fl oz:372|cup|dairy
Iced mocha||92102600 50 1.6 8.9 0.9 0|16:fl oz:496,12:fl oz:372|cup|dairy
Frappe with cream|frappuccino,caramel frappuccino|92101925 83 1.6 12.9 2.8 0|16:fl oz:496,12:fl oz:372|cup|dairy
Mocha frappe|mocha frappuccino|92102000 66 1.5 13.1 0.9 0|16:fl oz:496,12:fl oz:372|cup|dairy
Herbal tea|peppermint tea,mint tea,rooibos,fruit tea|92306000 1 0 0.2 0 0|1:mug:300|tea|
Chamomile tea||92306700 1 0 0.2 0 0|1:mug:300|tea|
Ginger tea||92306850 1 0 0.2 0 0|1:mug:300|tea|
Oolong tea||92304100 1 0 0.1 0 0|1:mug:300|tea|
Chai latte|masala chai,chai,chai tea|92306800 51 1.6 8.9 1.1 0.1|12:fl oz:360,1:small cup:150|tea|dairy
Bubble tea|boba,boba tea|92306910 55 0.4 10.3 1.4 0.1|16:fl oz:480|bubbleTea|
`;
