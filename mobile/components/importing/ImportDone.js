import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../src/hooks/useAction.js';
import { useTeams } from '../../src/hooks/useTeams.js';
import { formatNumber } from '../../src/i18n/format.js';
import Button from '../Button.js';
import Page from '../Page.js';
import EmptyState from '../states/EmptyState.js';
import StatTiles from '../StatTiles.js';

const SquadButton = ({ team }) => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { run } = useAction(useTeams().chooseTeam, {
        onDone: () => navigate('SquadTab', { screen: 'Squad', pop: true }),
    });
    return <Button label={t('importing.done.seeTeam')} onPress={() => run(team.id)} />;
};

const ImportDone = ({ outcome: { added, kept, skipped }, team, onAgain }) => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const footer = (
        <>
            {team ? (
                <SquadButton team={team} />
            ) : (
                <Button
                    label={t('importing.done.seeOwn')}
                    onPress={() => navigate('HistoryTab', { screen: 'History', pop: true })}
                />
            )}
            <Button variant="outline" label={t('importing.done.again')} onPress={onAgain} />
        </>
    );
    return (
        <Page footer={footer}>
            <EmptyState
                icon="check"
                tone="good"
                title={t('importing.done.title', { count: added })}
                hint={t(team ? 'importing.done.team' : 'importing.done.own')}
            />
            <StatTiles
                tiles={[
                    { caption: t('importing.done.added'), value: formatNumber(added) },
                    { caption: t('importing.done.kept'), value: formatNumber(kept), tone: 'soft' },
                    { caption: t('importing.skipped'), value: formatNumber(skipped), tone: 'soft' },
                ]}
            />
        </Page>
    );
};

export default ImportDone;
