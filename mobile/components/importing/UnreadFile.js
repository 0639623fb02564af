import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { failureText, messageText } from '../../src/i18n/format.js';
import Button from '../Button.js';
import OptionSheet from '../forms/OptionSheet.js';
import Page from '../Page.js';
import EmptyState from '../states/EmptyState.js';
import ImportProgress from './ImportProgress.js';

const Failure = ({ failure, answer, retry }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    const [isMapping, setMapping] = useState(false);
    const { isRefusal, contentsOptions, limit } = failure;
    const remedy = [
        !isRefusal && { label: t('common.retry'), onPress: retry },
        contentsOptions && { label: t('importing.mapMyself'), onPress: () => setMapping(true) },
        limit && { label: t('importing.upgrade'), onPress: () => offerUpgrade({ limit }) },
    ].find(Boolean);
    return (
        <>
            <EmptyState
                icon={isRefusal ? 'file-alert-outline' : 'cloud-off-outline'}
                tone="caution"
                title={t('importing.refused')}
                hint={failureText(failure)}
                action={remedy}
            />
            {isMapping && (
                <OptionSheet
                    title={t('importing.contents')}
                    options={contentsOptions.map((value) => ({ value, title: messageText(value) }))}
                    onChoose={(contents) => answer('contents', contents)}
                    onClose={() => setMapping(false)}
                />
            )}
        </>
    );
};

/** A file of which there is no preview: it is on its way, or it can't be read. */
const UnreadFile = ({ reading, onLeave }) => {
    const { t } = useTranslation();
    return (
        <Page
            footer={
                <Button variant="outline" label={t('importing.changeFile')} onPress={onLeave} />
            }
        >
            {reading.failure ? (
                <Failure {...reading} />
            ) : (
                <ImportProgress sent={reading.sent} afterwards={t('importing.reading')} />
            )}
        </Page>
    );
};

export default UnreadFile;
