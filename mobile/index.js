// First, because uuid needs crypto.getRandomValues and Hermes has none.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App.js';
import app from './app.json';
import settings from './settings.json';
import { createDeviceServices } from './src/services/device/index.js';
import { parseSettings } from './src/services/device/settings.js';

const services = createDeviceServices(parseSettings(settings));

const Plimsoll = () => <App services={services} />;

AppRegistry.registerComponent(app.name, () => Plimsoll);
