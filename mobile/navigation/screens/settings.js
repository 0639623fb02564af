import SyncScreen from '../../screens/SyncScreen.js';

export default {
    Sync: { component: SyncScreen, title: 'sync.title' },
};
