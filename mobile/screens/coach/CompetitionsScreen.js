import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import CompetitionCard from '../../components/competitions/CompetitionCard.js';
import ListPage from '../../components/ListPage.js';
import PaidGate from '../../components/plans/PaidGate.js';
import SectionHeading from '../../components/SectionHeading.js';
import EmptyState from '../../components/states/EmptyState.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import TeamGate from '../../components/states/TeamGate.js';
import { usePrompts } from '../../src/context/appContexts.js';
import { useCompetitions } from '../../src/hooks/useCompetitions.js';
import { useToday } from '../../src/hooks/useToday.js';

const section = (heading, meets) => (meets.length > 0 ? [{ id: heading, heading }, ...meets] : []);

const rowsOf = (latestFirst, today) => [
    ...section('competitions.coming', latestFirst.filter(({ date }) => date >= today).reverse()),
    ...section(
        'competitions.past',
        latestFirst.filter(({ date }) => date < today),
    ),
];

const TeamCompetitions = ({ team }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const { offerUpgrade } = usePrompts();
    const { snapshot, earlier } = useCompetitions(team.id);
    const create = {
        label: t('competitions.new'),
        icon: team.readOnly ? 'lock-outline' : 'plus',
        onPress: () =>
            team.readOnly
                ? offerUpgrade({ limit: 'teams' })
                : navigation.navigate('CompetitionEditor', { teamId: team.id }),
    };

    return (
        <SnapshotGate snapshot={snapshot}>
            {({ items, more }, { isStale }) => (
                <ListPage
                    data={rowsOf(items, today)}
                    renderItem={({ item }) =>
                        item.heading ? (
                            <SectionHeading title={t(item.heading)} />
                        ) : (
                            <CompetitionCard meet={item} today={today} />
                        )
                    }
                    empty={
                        <EmptyState
                            icon="trophy-outline"
                            {...t('competitions.empty', { returnObjects: true })}
                            action={!isStale && create}
                        />
                    }
                    ListFooterComponent={
                        more && earlier && !isStale ? (
                            <Button
                                variant="quiet"
                                label={t('competitions.showEarlier')}
                                {...earlier}
                            />
                        ) : null
                    }
                    footer={items.length > 0 && !isStale && <Button {...create} />}
                />
            )}
        </SnapshotGate>
    );
};

const CompetitionsScreen = () => (
    <PaidGate feature="competitions">
        <TeamGate>{(team) => <TeamCompetitions team={team} />}</TeamGate>
    </PaidGate>
);

export default CompetitionsScreen;
