import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import ListPage from '../components/ListPage.js';
import Row from '../components/Row.js';
import EmptyState from '../components/states/EmptyState.js';
import { usePrompts, useWorkspace } from '../src/context/appContexts.js';
import { useAction } from '../src/hooks/useAction.js';
import { useQueue, useRefreshAll } from '../src/hooks/useSync.js';
import { useSyncSummary } from '../src/hooks/useSyncSummary.js';
import { failureText, formatDate, joinDetails } from '../src/i18n/format.js';

/** Each of these screens takes a `refused` param. */
const EDITORS = {
    'check-ins': 'CheckIn',
    logs: 'LogSession',
    results: 'ResultEditor',
    'journal-entries': 'JournalEditor',
    templates: 'SessionBuilder',
};

const Remedies = ({ entry, navigation }) => {
    const { t } = useTranslation();
    const { queue, sync } = useWorkspace();
    const { confirm } = usePrompts();
    const editor = !entry.write.deleted && EDITORS[entry.collection];
    const discard = useAction(async () => {
        if (await confirm(t('sync.discardQuestion', { returnObjects: true })))
            await queue.remove(entry);
    });
    const sendAgain = useAction(() => queue.replace({ ...entry, refusal: undefined }), {
        onDone: sync.run,
    });

    return (
        <>
            <AppText tone="bad">{failureText(entry.refusal)}</AppText>
            <Row>
                {editor ? (
                    <Button
                        isFilling
                        variant="outline"
                        label={t('common.edit')}
                        onPress={() => navigation.navigate(editor, { refused: entry })}
                    />
                ) : (
                    <Button
                        isFilling
                        variant="outline"
                        label={t('sync.sendAgain')}
                        onPress={sendAgain.run}
                    />
                )}
                <Button
                    isFilling
                    variant="danger"
                    label={t('sync.discard')}
                    onPress={discard.run}
                />
            </Row>
        </>
    );
};

const QueuedWrite = ({ entry, navigation }) => {
    const { t } = useTranslation();
    const { date, name, label, event, deleted } = entry.write;
    return (
        <Card stripe={entry.refusal ? 'bad' : 'caution'}>
            <AppText variant="row">
                {joinDetails(t(`sync.kinds.${entry.collection}`), name ?? label ?? event)}
            </AppText>
            <AppText variant="detail">
                {joinDetails(
                    t(entry.refusal ? 'sync.refused' : 'sync.waiting'),
                    deleted && t('sync.deletion'),
                    date && formatDate(date, 'weekday'),
                )}
            </AppText>
            {entry.refusal && <Remedies entry={entry} navigation={navigation} />}
        </Card>
    );
};

const SyncScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { waiting, refused } = useQueue();
    const { state, label, icon, tone } = useSyncSummary();
    const { run, isBusy } = useAction(useRefreshAll());
    return (
        <ListPage
            header={
                <EmptyState icon={icon} tone={tone} title={label} hint={t(`sync.hint.${state}`)} />
            }
            data={[...refused, ...waiting]}
            keyExtractor={({ position }) => String(position)}
            renderItem={({ item }) => <QueuedWrite entry={item} navigation={navigation} />}
            footer={
                <Button label={t('sync.now')} variant="outline" isBusy={isBusy} onPress={run} />
            }
        />
    );
};

export default SyncScreen;
