export const MEAT_ALTERNATIVES_TABLE = `
Fried tofu|crispy tofu,tofu puffs|41421010 270 18.8 8.9 20.2 3.9|1:serving:85|seedling|soy
Meat-free chicken pieces|seitan,vegan chicken|41810600 224 23.6 3.6 12.7 3.6|1:serving:84|seedling|
Meat-free nuggets|vegan nuggets|41810610 234 21.3 8.5 12.8 4.3|1:serving:84|seedling|
Veggie sausage|vegan sausage|41810400 255 20.3 8.1 18.2 2.8|2:sausage:90|seedling|
Veggie meatballs||41811800 197 21 8 9 4.6|5:piece:90|falafel|
Roasted soybeans|soy nuts,roasted edamame|41410010 469 38.5 30.2 25.4 17.7|1:handful:28|beans|soy
Black-eyed peas, cooked|lobia|16063 116 7.7 20.8 0.5 6.5|1:cup:171|beans|
Mung beans, cooked|green gram|16081 105 7 19.1 0.4 7.6|1:cup:202|beans|
Pork and beans||41208030 105 4.5 21.6 0.9 4.4|1:cup:260|beans|meat pork
`;
