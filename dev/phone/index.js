// The phone's own services, with the dev server's address and stand-ins for what has no vendor.
import 'react-native-get-random-values';
import App from '@plimsoll/mobile/App.js';
import app from '@plimsoll/mobile/app.json';
import { createDeviceServices } from '@plimsoll/mobile/src/services/device/index.js';
import { AppRegistry, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createStorefront } from '../standIns/billing.js';
import { STARTING_CONTROLS } from '../standIns/controls.js';
import { createNetwork } from '../standIns/network.js';
import { createPlatformSignIn } from '../standIns/platformSignIn.js';
import { createPushWith } from '../standIns/push.js';
import { PHONE_SERVER_PORT } from './port.js';

// Android's emulator knows the computer's loopback by this address.
const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
const serverUrl = `http://${host}:${PHONE_SERVER_PORT}`;

const controls = createStore(() => STARTING_CONTROLS);
const { dev } = createNetwork(controls, serverUrl);
const device = createDeviceServices({ serverUrl });

const services = {
    ...device,
    platformSignIn: createPlatformSignIn({ controls, dev }),
    createBilling: createStorefront({ controls, dev }).createBilling,
    createPush: createPushWith({ controls, dev, notifications: device.notifications }),
};

const DevPlimsoll = () => <App services={services} />;

AppRegistry.registerComponent(app.name, () => DevPlimsoll);
