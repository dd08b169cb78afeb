import { ImportScreen } from './ImportScreen.jsx';

export const IMPORT_ROUTES = [{ name: 'Import', component: ImportScreen }];
