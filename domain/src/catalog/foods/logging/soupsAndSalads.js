export const SOUPS_AND_SALADS_TABLE = `
Chicken soup|chicken and vegetable soup|28340660 40 3.4 4 1.1 0.8|1:bowl:370,1:cup:245|soup|meat
Vegetable soup||75649110 27 0.8 5.1 0.5 1|1:bowl:370,1:cup:245|soup|
Lentil soup||41603010 60 3.8 10.2 0.7 3.7|1:bowl:370,1:cup:255|soup|
Split pea soup||41602050 61 3.5 10.6 0.7 3.8|1:bowl:370,1:cup:255|soup|
Pea and ham soup||41602030 80 5.6 9.1 2.4 3.3|1:bowl:370,1:cup:255|soup|meat pork
Bean soup|black bean soup|41601010 67 3.8 11.6 0.8 4|1:bowl:370,1:cup:255|soup|
Beef and vegetable soup||75652010 47 3.3 4 2 0.8|1:bowl:370,1:cup:245|soup|meat
Barley soup|scotch broth|58401010 58 3.3 6.7 2.1 1.1|1:bowl:370,1:cup:245|soup|gluten
Italian wedding soup||28315160 66 3.6 7.4 2.4 0.9|1:bowl:370,1:cup:245|soup|
Tortilla soup|chicken tortilla soup|58421080 102 4.2 12.6 4.2 1.3|1:bowl:370,1:cup:245|soup|
Pozole||28315150 43 3.4 4.6 1.2 0.9|1:bowl:370,1:cup:245|soup|
Matzo ball soup||58404500 73 3.1 10.7 2 0.9|1:bowl:370,1:cup:245|soup|gluten
Borscht||75601100 20 0.5 3.9 0.4 0.8|1:bowl:370,1:cup:245|soup|
Gazpacho||75604600 26 0.8 4.5 0.6 1|1:bowl:370,1:cup:245|soup|
Cream of chicken soup||28345110 91 4 6.8 5.4 0.9|1:bowl:370,1:cup:255|soup|meat dairy
Cream of mushroom soup||75607060 74 2.1 5.7 4.8 1.2|1:bowl:370,1:cup:255|soup|dairy
Cream of tomato soup|tomato bisque|74601010 70 1.2 6.4 4.7 1|1:bowl:370,1:cup:255|soup|dairy
Cream of vegetable soup|corn chowder|75611010 78 1.4 7.8 4.7 1.1|1:bowl:370,1:cup:255|soup|dairy
Broccoli cheddar soup|broccoli and stilton soup|72302100 82 4.3 6.1 4.5 1.3|1:bowl:370,1:cup:255|soup|dairy
Potato soup|leek and potato soup|71801000 90 1.5 10.5 4.7 1.2|1:bowl:370,1:cup:255|soup|
Pumpkin soup|butternut squash soup,carrot soup|73502000 72 1.1 6.9 4.7 1.5|1:bowl:370,1:cup:245|soup|
French onion soup||75608100 108 5.5 11.8 4.5 1.1|1:bowl:370,1:cup:245|soup|
Clam chowder|seafood chowder|28355110 93 3.1 9.2 4.8 1|1:bowl:370,1:cup:255|soup|shellfish
Lobster bisque||28355250 75 2.3 5.9 4.8 0.9|1:bowl:370,1:cup:255|soup|shellfish
Fish soup||28355480 30 2.6 4 0.5 0.8|1:bowl:370,1:cup:245|soup|fish
Bouillabaisse|cioppino,fish stew|27350110 67 8.2 1.6 3 0.3|1:bowl:370,1:cup:255|soup|
Broth|bone broth,chicken broth,chicken stock,bouillon|28340120 6 0.9 0.2 0.2 0|1:cup:240|soup|
Chicken stew|chicken casserole|27341520 84 9.2 6.3 2.3 1.3|1:bowl:370,1:cup:255|soup|meat
Lamb stew|irish stew,lamb tagine,hotpot|27330210 117 8.2 6.3 6.4 1.3|1:bowl:370,1:cup:255|soup|meat
Sausage and potato stew|dublin coddle,sausage casserole|27320130 128 3.8 12.8 7.1 1.3|1:bowl:370|soup|meat pork
Grain bowl|buddha bowl,quinoa bowl,quinoa salad|56204010 146 4.2 20.2 5.4 2.7|1:bowl:400|salad|
Pork stew|goulash|27221150 109 8.3 6.3 5.4 1.3|1:bowl:370,1:cup:255|soup|meat pork
Vegetable stew||75439010 47 1.4 10.1 0.2 2.1|1:bowl:370,1:cup:255|soup|
Chicken or turkey chili||27141500 99 10.2 10.2 2.1 3|1:bowl:370,1:cup:255|soup|meat
Vegetarian chili|bean chili,vegetable chili|41221020 119 6.3 18.9 2.4 6|1:bowl:370,1:cup:255|soup|
Chicken Caesar salad, no dressing||27446360 63 8.5 3 1.9 1|1:bowl:300|salad|meat
Caesar salad, no dressing||72116150 77 4 7.5 3.4 1.8|1:bowl:160|salad|
Garden salad, no dressing|side salad,salad,house salad,mixed salad|75143000 24 1.1 4.6 0.2 1.5|1:bowl:150|salad|
Mixed salad leaves|green salad,spring mix,mixed greens|75114000 21 1.3 3.4 0.2 1.4|1:bowl:55|salad|
Greek salad, no dressing||75146000 48 2.8 4.3 2.3 1.5|1:bowl:300|salad|
Cobb salad, no dressing||75148010 93 11.3 2.6 4.3 1.2|1:bowl:300|salad|meat
Grilled chicken salad, no dressing||27446300 64 10.1 3 1.3 1|1:bowl:300|salad|meat
Crispy chicken salad, no dressing||27446332 123 6.5 6.5 7.9 1.3|1:bowl:300|salad|meat
Asian chicken salad, no dressing||27446355 116 10.2 8.1 5.3 1.8|1:bowl:300|salad|meat
Spinach salad, no dressing||75147000 84 7 2.1 5.1 1.2|1:bowl:150|salad|
Avocado salad, no dressing||75143100 54 1.3 5.5 3.4 2.7|1:bowl:175|salad|
Shrimp salad, no dressing||27450110 65 8.3 2.8 2 0.8|1:bowl:300|salad|shellfish
Chicken salad with mayonnaise|chicken salad,chicken mayo,coronation chicken|27446200 235 13.9 2.9 18.8 0.4|1:cup:226|salad|meat egg
Caprese salad|tomato and mozzarella|14670000 139 7.2 3.9 10.9 0.8|1:cup:160|salad|dairy
Tomato and cucumber salad|kachumber,shirazi salad|74506000 122 0.5 6.3 10.2 0.6|1:cup:159|salad|
Cucumber salad||75142600 34 0.5 6.8 0.1 0.5|1:cup:159|salad|
Broccoli salad||75140500 270 5.8 10.4 22.8 1.6|1:cup:154|salad|
Black bean salad|cowboy caviar|41203030 94 3.1 12.6 3.9 3.4|1:cup:231|salad|
Three-bean salad||75302080 109 3.5 13 5 3.4|1:cup:150|salad|
Tabbouleh|tabouli|58175110 127 1.6 9.7 9.7 1.8|1:cup:160|salad|gluten
Carrot salad||73101110 212 1.2 17.6 15.7 2.6|1:cup:175|salad|
Waldorf salad||63401010 180 1.4 12.2 14.2 2|1:cup:137|salad|
Antipasto||27460510 158 11.6 3.8 10.7 1.1|1:cup:115|salad|
Seaweed salad|wakame|75513010 54 2.9 11.4 0.4 0.6|1:serving:60|salad|
`;
