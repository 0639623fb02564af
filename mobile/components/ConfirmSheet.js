import { useTranslation } from 'react-i18next';
import AppText from './AppText.js';
import Button from './Button.js';
import Sheet from './Sheet.js';

const ConfirmSheet = ({ title, message, action, cancel, tone = 'bad', onAnswer }) => {
    const { t } = useTranslation();
    const buttons = (
        <>
            <Button
                label={action}
                variant={tone === 'bad' ? 'danger' : 'primary'}
                onPress={() => onAnswer(true)}
            />
            <Button
                label={cancel ?? t('common.cancel')}
                variant="quiet"
                onPress={() => onAnswer(false)}
            />
        </>
    );
    return (
        <Sheet title={title} onClose={() => onAnswer(false)} footer={buttons}>
            <AppText tone="soft">{message}</AppText>
        </Sheet>
    );
};

export default ConfirmSheet;
