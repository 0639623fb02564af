import App from '@plimsoll/mobile/App.js';
import { createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { storeSignIn } from '../standIns/testLogin.js';
import { browserServices, controls, storefront } from './browserServices.js';
import DevPanel from './DevPanel.js';
import NotificationBanner from './NotificationBanner.js';
import './preview.css';

// As on a phone, where covered screens are not laid out.
enableScreens();

const { notifications } = browserServices;
const navigation = createRef();

// The browser tests work the same switches as the panel.
window.standIns = { controls, navigation, notifications, storefront };

const start = async () => {
    // A test login is left here and the page reloaded, so that only one app ever has the storage.
    const testLogin = localStorage.getItem('plimsoll-test-login');
    localStorage.removeItem('plimsoll-test-login');
    if (testLogin) await storeSignIn(browserServices, JSON.parse(testLogin));

    createRoot(document.getElementById('phone')).render(
        <>
            <App services={browserServices} navigationRef={navigation} />
            <NotificationBanner notifications={notifications} />
        </>,
    );
    createRoot(document.getElementById('panel')).render(<DevPanel />);
};

start();
