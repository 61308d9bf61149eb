import { registerRootComponent } from 'expo';
import App from './App';
import './services/backgroundCheck';

registerRootComponent(App);
