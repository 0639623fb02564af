import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, TOUCH_SIZE } from '../../src/theme/index.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Input from './Input.js';

const Icons = memo(({ canClear, onChange }) => {
    const { t } = useTranslation();
    return (
        <>
            <View style={styles.glass}>
                <Icon name="magnify" tone="faint" />
            </View>
            {canClear && (
                <IconButton
                    icon="close-circle"
                    size={18}
                    tone="faint"
                    label={t('common.clearSearch')}
                    onPress={() => onChange('')}
                    style={styles.clear}
                />
            )}
        </>
    );
});

const SearchBox = ({ label, value, onChange }) => (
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
        <Icons canClear={value !== ''} onChange={onChange} />
    </View>
);

const styles = StyleSheet.create({
    box: { height: CONTROL_HEIGHT, justifyContent: 'center' },
    // Out of the flow, so that a key doesn't lay out the whole page.
    input: {
        position: 'absolute',
        top: 0,
        width: '100%',
        height: CONTROL_HEIGHT,
        paddingVertical: 0,
        paddingHorizontal: TOUCH_SIZE,
    },
    glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
    clear: { position: 'absolute', right: 0 },
});

export default SearchBox;
