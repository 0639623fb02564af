import DeleteAccountScreen from '../../screens/DeleteAccountScreen.js';
import EditProfileScreen from '../../screens/EditProfileScreen.js';
import SettingsScreen from '../../screens/SettingsScreen.js';
import SyncScreen from '../../screens/SyncScreen.js';

export default {
    Settings: { component: SettingsScreen, title: 'common.settings' },
    EditProfile: { component: EditProfileScreen, title: 'settings.profile.title' },
    DeleteAccount: { component: DeleteAccountScreen, title: 'settings.deletion.title' },
    Sync: { component: SyncScreen, title: 'sync.title' },
};
