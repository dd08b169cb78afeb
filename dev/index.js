import { registerRootComponent } from 'expo';
import { DevRoot } from './app/DevRoot.jsx';

registerRootComponent(DevRoot);
