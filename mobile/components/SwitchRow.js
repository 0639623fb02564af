import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import ListRow from './ListRow.js';

/** A setting that is on or off. The whole row is the control. */
const SwitchRow = ({ title, isOn, onChange, ...props }) => (
    <ListRow
        role="switch"
        aria-label={title}
        aria-checked={isOn}
        title={title}
        titleVariant="body"
        endIcon={null}
        trailing={
            <View aria-hidden inert style={styles.switch}>
                <Switch value={isOn} />
            </View>
        }
        onPress={() => onChange(!isOn)}
        {...props}
    />
);

const styles = StyleSheet.create({ switch: { pointerEvents: 'none', marginRight: 4 } });

export default SwitchRow;
