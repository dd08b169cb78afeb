export const SPORTS_TABLE = `
Energy gel|gel,running gel,sports gel,carb gel,gu gel,maurten gel,sis gel,huma gel,high5 gel|19350 283 0 76.8 0.2 0|1:gel:32|energy|
Energy chews|clif bloks,shot bloks,honey stinger chews,sports chews|91746300 371 0.1 85.8 3 0|3:chew:30,1:pack:60|energy|
Jelly beans|sport beans|19108 375 0 93.5 0.1 0.2|1:pack:28|candy|
Gatorade|powerade,lucozade sport,bodyarmor,electrolyte sports drink|95320200 26 0 6.4 0 0|20:fl oz:620,12:fl oz:372|energy|
Low-sugar sports drink|gatorade g2|95322200 8 0.1 1.9 0 0|20:fl oz:600|energy|
Zero-sugar electrolyte drink|gatorade zero,powerade zero,nuun,lmnt,electrolyte tablet,prime hydration,propel|95322500 0 0 0.1 0 0|20:fl oz:600|energy|
Rehydration drink|electrolytes,pedialyte,liquid iv,hydralyte,dioralyte,ors|95330100 10 0 2.5 0 0|16:fl oz:496|energy|
Sports drink powder|carb drink mix,tailwind,skratch,maurten drink mix,gatorade powder|92900300 380 0 97.9 1 0|1:scoop:27|energy|
Monster Energy|rockstar,mother|95310400 47 0.5 11.3 0 0|16:fl oz:496|energy|
Sugar-free energy drink|sugar free red bull,red bull zero,monster ultra,monster zero,celsius,bang|95312600 5 0.2 0.7 0.1 0|8:fl oz:240,12:fl oz:360|energy|
Clif Bar|energy bar,oat energy bar|53720200 346 14.7 65.4 5.9 7.4|1:bar:68|energy|
PowerBar|carb energy bar|53720300 363 14.2 69.6 3.1 5.7|1:bar:68|energy|
Luna bar|light nutrition bar|25021 403 20.8 52.5 12.2 4.3|1:bar:48|energy|
Crunchy protein bar|zone perfect,builders bar|53720800 426 30 45 14 2|1:bar:50|energy|
Meal replacement bar|slimfast bar|53720400 386 16.2 60.2 8.9 5.1|1:bar:56|energy|
Protein shake|whey shake,whey protein shake,protein drink,recovery shake|95120010 61 6.6 0.8 3.4 0.4|12:fl oz:384,16:fl oz:512|cup|
Light protein shake|protein shake with water|95106010 38 4.8 2.1 1.1 0.2|11:fl oz:352|cup|
Muscle Milk|bottled protein milk|95106000 52 5.9 2.3 2.2 0.2|14:fl oz:448|cup|dairy
Protein smoothie||11553120 79 7.3 10 1.2 1.1|16:fl oz:432|cup|dairy
Protein smoothie without milk|vegan protein shake|64134020 76 6.2 12.2 0.4 1.6|16:fl oz:432|cup|
Nutrition shake|ensure,boost,huel,soylent|95103000 105 3.8 16.9 2.5 0|8:fl oz:252|cup|
Meal replacement shake|slimfast|95110000 57 3.3 7.7 1.9 1.6|11:fl oz:341|cup|
Breakfast drink|up and go,carnation|95102000 92 5.5 12.9 2 0.1|8:fl oz:248|cup|
`;
