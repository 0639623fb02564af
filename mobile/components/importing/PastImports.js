import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useUndoImport } from '../../src/hooks/useImports.js';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import LinkButton from '../LinkButton.js';
import ListRow from '../ListRow.js';
import SectionHeading from '../SectionHeading.js';
import ShortList from '../ShortList.js';
import Spinner from '../states/Spinner.js';
import { nameOfFile } from './wording.js';

const UndoButton = ({ past }) => {
    const { t } = useTranslation();
    const { confirm, notify } = usePrompts();
    const { run, isBusy } = useUndoImport({
        onDone: ({ removed }) => notify(t('importing.past.removed', { count: removed })),
    });
    const handlePress = async () => {
        const { own, team, ...question } = t('importing.past.question', { returnObjects: true });
        if (await confirm({ ...question, message: past.teamId ? team : own })) run(past.id);
    };
    if (isBusy) return <Spinner />;
    return (
        <LinkButton
            label={t('importing.past.undo')}
            aria-label={t('importing.past.undoNamed', { name: nameOfFile(t, past) })}
            onPress={handlePress}
        />
    );
};

const PastImports = ({ snapshot: { data, error } }) => {
    const { t } = useTranslation();
    if (!data)
        return error ? (
            <AppText variant="detail">{t('importing.past.unavailable')}</AppText>
        ) : (
            <Spinner />
        );
    if (data.items.length === 0) return null;
    return (
        <>
            <SectionHeading title={t('importing.past.title')} />
            <ShortList items={data.items} first={10}>
                {(past) => (
                    <ListRow
                        key={past.id}
                        title={nameOfFile(t, past)}
                        badge={
                            past.removed !== null && (
                                <Badge tone="soft" label={t('importing.past.undone')} />
                            )
                        }
                        detail={joinDetails(
                            formatDate(past.createdAt, 'withYear'),
                            t('importing.past.records', { count: past.added }),
                            past.teamName,
                        )}
                        trailing={past.canUndo && !error && <UndoButton past={past} />}
                    />
                )}
            </ShortList>
        </>
    );
};

export default PastImports;
