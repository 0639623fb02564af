import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import IconButton from '../IconButton.js';
import Sheet from '../Sheet.js';

/** Puts a button in the top bar, and opens its sheet. */
const TemplateMenu = ({ onDuplicate, onDelete }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isOpen, setOpen] = useState(false);

    useLayoutEffect(() => {
        const headerRight = () => (
            <IconButton
                icon="dots-horizontal"
                label={t('builder.menu')}
                onPress={() => setOpen(true)}
            />
        );
        navigation.setOptions({ headerRight });
        return () => navigation.setOptions({ headerRight: undefined });
    }, [navigation, t]);

    const closingThen = (action) => () => {
        setOpen(false);
        action?.();
    };
    if (!isOpen) return null;
    return (
        <Sheet title={t('builder.menu')} onClose={closingThen()}>
            <Button
                variant="outline"
                icon="content-copy"
                label={t('builder.duplicate')}
                onPress={closingThen(onDuplicate)}
            />
            <Button
                variant="danger"
                icon="trash-can-outline"
                label={t('builder.delete')}
                onPress={closingThen(onDelete)}
            />
        </Sheet>
    );
};

export default TemplateMenu;
