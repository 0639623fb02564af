import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../src/theme/index.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Input from './Input.js';

const SearchBox = ({ label, value, onChange }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.box}>
            <Input
                label={label}
                placeholder={label}
                value={value}
                onChangeText={onChange}
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            <View style={styles.glass}>
                <Icon name="magnify" tone="faint" />
            </View>
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    size={18}
                    tone="faint"
                    label={t('common.clearSearch')}
                    onPress={() => onChange('')}
                    style={styles.clear}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    box: { justifyContent: 'center' },
    input: { paddingHorizontal: TOUCH_SIZE },
    glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
    clear: { position: 'absolute', right: 0 },
});

export default SearchBox;
