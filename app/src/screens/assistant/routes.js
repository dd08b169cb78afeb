import { LabelPhotoScreen } from './LabelPhotoScreen.jsx';
import { PlatePhotoScreen } from './PlatePhotoScreen.jsx';

export const ASSISTANT_ROUTES = [
  { name: 'PlatePhoto', component: PlatePhotoScreen },
  { name: 'LabelPhoto', component: LabelPhotoScreen },
];
