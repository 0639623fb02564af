import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useSyncSummary } from '../src/hooks/useSyncSummary.js';
import IconButton from './IconButton.js';

const SyncButton = memo(({ summary: { state, label, icon, tone, count } }) => {
    const navigation = useNavigation();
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
});

/** With `isQuiet` it shows only when there is something to say. */
const SyncIndicator = ({ isQuiet }) => {
    // Deferred, so that what was saved reaches the screen first.
    const summary = useDeferredValue(useSyncSummary());
    return isQuiet && summary.state === 'synced' ? null : <SyncButton summary={summary} />;
};

export default SyncIndicator;
