export const SOURCE_GROUPS = [
  {
    title: 'Calories and macros',
    color: 'success',
    sources: [
      {
        icon: 'flame',
        title: 'Calories at rest',
        citation:
          'The Mifflin–St Jeor formula. Mifflin and others, American Journal of Clinical Nutrition, 1990',
        url: 'https://pubmed.ncbi.nlm.nih.gov/2305711/',
      },
      {
        icon: 'egg',
        title: 'Protein',
        citation:
          'Position stand on protein and exercise. International Society of Sports Nutrition, 2017',
        url: 'https://pubmed.ncbi.nlm.nih.gov/28642676/',
      },
      {
        icon: 'nutrition',
        title: 'Carbs and fat for training',
        citation:
          'Nutrition and Athletic Performance. Thomas and others, Medicine & Science in Sports & Exercise, 2016',
        url: 'https://pubmed.ncbi.nlm.nih.gov/26891166/',
      },
      {
        icon: 'bicycle',
        title: 'Calories in training',
        citation:
          'Rounded from the Compendium of Physical Activities. Ainsworth and others, Medicine & Science in Sports & Exercise, 2011',
        url: 'https://pubmed.ncbi.nlm.nih.gov/21681120/',
      },
    ],
  },
  {
    title: 'Training',
    color: 'lift',
    sources: [
      {
        icon: 'footsteps',
        title: 'Race times',
        citation:
          'Riegel’s formula. Athletic Records and Human Endurance, American Scientist, 1981',
        url: 'https://pubmed.ncbi.nlm.nih.gov/7235349/',
      },
      {
        icon: 'barbell',
        title: 'Estimated one-rep max',
        citation: 'Epley’s formula, as described on Wikipedia',
        url: 'https://en.wikipedia.org/wiki/One-repetition_maximum',
      },
      {
        icon: 'trending-up',
        title: 'Adding load',
        citation:
          'Progression Models in Resistance Training. American College of Sports Medicine, 2009',
        url: 'https://pubmed.ncbi.nlm.nih.gov/19204579/',
      },
    ],
  },
  {
    title: 'Food data',
    color: 'run',
    sources: [
      {
        icon: 'basket',
        title: 'Foods',
        citation:
          'USDA National Nutrient Database for Standard Reference, Release 28. Public domain',
        url: 'https://fdc.nal.usda.gov/',
      },
      {
        icon: 'restaurant',
        title: 'Dishes and portions',
        citation: 'USDA Food and Nutrient Database for Dietary Studies 2021–2023. Public domain',
        url: 'https://www.ars.usda.gov/northeast-area/beltsville-md-bhnrc/beltsville-human-nutrition-research-center/food-surveys-research-group/docs/fndds-download-databases/',
      },
    ],
  },
  {
    title: 'Pictures',
    color: 'assistant',
    sources: [
      {
        icon: 'images',
        title: 'Food pictures',
        citation: 'Fluent Emoji, © Microsoft Corporation. MIT license',
        url: 'https://github.com/microsoft/fluentui-emoji',
      },
      {
        icon: 'body',
        title: 'Muscle map',
        citation: 'Body Highlighter, © 2022 ELABBASSI Hicham. MIT license',
        url: 'https://www.npmjs.com/package/react-native-body-highlighter',
      },
    ],
  },
];
