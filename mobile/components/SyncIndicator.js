import { useNavigation } from '@react-navigation/native';
import { useSyncSummary } from '../src/hooks/useSyncSummary.js';
import IconButton from './IconButton.js';

/** With `isQuiet` it shows only when there is something to say. */
const SyncIndicator = ({ isQuiet }) => {
    const navigation = useNavigation();
    const { state, label, icon, tone, count } = useSyncSummary();
    if (isQuiet && state === 'synced') return null;
    return (
        <IconButton
            icon={icon}
            label={label}
            tone={state === 'refused' ? tone : 'soft'}
            count={count}
            countTone={tone}
            isBusy={state === 'syncing'}
            onPress={() => navigation.navigate('Sync')}
        />
    );
};

export default SyncIndicator;
