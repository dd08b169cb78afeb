export const SEAFOOD_TABLE = `
Battered fish|fried fish,fried cod|26109140 217 13.5 11.7 12.5 0.5|1:fillet:180|fish|fish
Breaded fish|crumbed fish|26117130 152 18.4 7.8 5.3 0.3|1:fillet:140|fish|fish
Fried catfish||26107140 255 13.5 11.7 16.7 0.5|1:fillet:90|fish|fish
Catfish, baked|basa|26107120 189 18.9 0 11.9 0|1:fillet:90|fish|fish
Flounder, baked|sole,plaice|26115120 128 15.4 0 6.9 0|1:fillet:90|fish|fish
Snapper, cooked||26133110 185 22.8 7.8 6.3 0.3|1:fillet:90|fish|fish
Swordfish, cooked||26149110 231 21.9 7.8 11.8 0.3|1:fillet:140|fish|fish
White fish, grilled|mahi mahi,barramundi,pollock,grilled fish|26158150 125 22.4 0 3.6 0|1:fillet:140|fish|fish
Whiting, baked|hake|26157120 153 22.8 0 6.2 0|1:fillet:90|fish|fish
Perch, baked||26127120 139 19 0 6.5 0|1:fillet:90|fish|fish
Herring, cooked|kippers|26119110 245 20.1 7.8 14.3 0.3|1:fillet:85|fish|fish
Smoked fish|smoked haddock,smoked trout|26100190 116 25.2 0 1 0|1:fillet:85|fish|fish
Salmon, canned||26137180 136 24.6 0 4.2 0|1:can:140|fish|fish
Mackerel, canned||26121180 156 23.2 0 6.3 0|1:can:90|fish|fish
Salmon patty|salmon burger|27250070 285 16.1 4.5 22.1 0.3|1:patty:85|fish|fish
Fish cake||27250050 212 13.6 10.4 12.6 1.2|1:cake:85|fish|fish
Crab sticks|imitation crab,surimi|27250520 95 7.6 15 0.5 0.5|4:stick:68|crab|fish
Caviar|fish roe|26211100 264 24.6 4 17.9 0|1:tbsp:16|fish|fish
Fried shrimp|shrimp tempura,coconut shrimp,popcorn shrimp,breaded scampi|26319140 218 12.3 12.4 12.9 0.5|1:serving:110|friedShrimp|shellfish
Grilled shrimp|king prawns|26319123 110 17.3 1.2 3.5 0|1:serving:110|shrimp|shellfish
Crayfish, cooked|crawfish,yabbies|26309160 97 20.2 0 1.2 0|1:serving:110|lobster|shellfish
Crab cake||27250040 214 14.4 4.5 15 0.3|1:cake:85|crab|shellfish
Clams, steamed||26303160 109 18.6 4.5 1.2 0|1:serving:110|oyster|shellfish
Fried oysters||26315140 203 6.3 13.8 13.5 0.5|1:serving:110|oyster|shellfish
Octopus, cooked||26205110 226 13.2 13.4 13 0.5|1:serving:110|squid|shellfish
Grilled squid||26213120 155 19.4 3.8 6.2 0|1:serving:110|squid|shellfish
`;
