import { useNavigation } from '@react-navigation/native';
import LogRow from './LogRow.js';

/** One of the athlete's own logs, which opens for editing. */
const OwnLogRow = ({ log, ...props }) => {
    const navigation = useNavigation();
    return (
        <LogRow
            log={log}
            onPress={() => navigation.navigate('LogSession', { id: log.id })}
            {...props}
        />
    );
};

export default OwnLogRow;
