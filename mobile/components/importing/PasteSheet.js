import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../Button.js';
import Input from '../forms/Input.js';
import Labelled from '../forms/Labelled.js';
import Sheet from '../Sheet.js';

const PasteSheet = ({ cells, onChange, onRead, onClose }) => {
    const { t } = useTranslation();
    const label = t('importing.pasteField');
    const footer = (
        <Button
            label={t('importing.pasteAction')}
            disabled={cells.trim() === ''}
            onPress={onRead}
        />
    );
    return (
        <Sheet title={t('importing.paste')} footer={footer} onClose={onClose}>
            <Labelled label={label} hint={t('importing.pasteHint')}>
                <Input
                    label={label}
                    value={cells}
                    onChangeText={onChange}
                    multiline
                    scrollEnabled
                    autoCorrect={false}
                    autoCapitalize="none"
                    style={styles.cells}
                />
            </Labelled>
        </Sheet>
    );
};

const styles = StyleSheet.create({ cells: { height: 160 } });

export default PasteSheet;
