import { PlatePhotoScreen } from './PlatePhotoScreen.jsx';

export const ASSISTANT_ROUTES = [{ name: 'PlatePhoto', component: PlatePhotoScreen }];
