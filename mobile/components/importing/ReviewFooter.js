import { useTranslation } from 'react-i18next';
import { failureText } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Callout from '../Callout.js';

/** Offers the import only for a preview that has every answer given so far. */
const ReviewFooter = ({ reading: { preview, failure, isReading, retry }, onImport }) => {
    const { t } = useTranslation();
    if (failure) {
        const action = { label: t('common.retry'), onPress: retry };
        return (
            <Callout
                icon="alert-circle-outline"
                tone="bad"
                text={failureText(failure)}
                action={action}
            />
        );
    }
    if (isReading) return <Button label={t('importing.reading')} isBusy disabled />;
    if (preview.questions.length > 0)
        return <Button label={t('importing.open', { count: preview.questions.length })} disabled />;
    const { added = 0, kept = 0 } = preview.outcome ?? {};
    return (
        <>
            {kept > 0 && (
                <AppText variant="detail" isCentered>
                    {t('importing.kept', { count: kept })}
                </AppText>
            )}
            <Button
                label={t('importing.action', { count: added })}
                disabled={added === 0}
                onPress={onImport}
            />
        </>
    );
};

export default ReviewFooter;
