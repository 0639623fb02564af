import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { usePastImports } from '../../src/hooks/useImports.js';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import TeamField from '../forms/TeamField.js';
import Page from '../Page.js';
import PointList from '../PointList.js';
import Row from '../Row.js';
import EmptyTeamCard from '../teams/EmptyTeamCard.js';
import FileButtons from './FileButtons.js';
import PastImports from './PastImports.js';

const Intro = ({ whose }) => {
    const { t } = useTranslation();
    return (
        <Card>
            <Row gap={GAP}>
                <Disc icon="file-table-outline" />
                <Column isFilling>
                    <AppText variant="section" role="heading">
                        {t(`importing.intro.${whose}.title`)}
                    </AppText>
                </Column>
            </Row>
            <AppText tone="soft">{t(`importing.intro.${whose}.text`)}</AppText>
            <PointList
                icon="check"
                tone="good"
                points={t('importing.needs', { returnObjects: true })}
            />
        </Card>
    );
};

const NextStep = ({ team, isOffline, ...source }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    if (isOffline)
        return <Callout icon="cloud-off-outline" tone="caution" text={t('importing.offline')} />;
    if (team?.readOnly) {
        const action = {
            label: t('importing.upgrade'),
            onPress: () => offerUpgrade({ limit: 'teams' }),
        };
        return (
            <Callout
                icon="lock-outline"
                tone="caution"
                text={t('importing.readOnly')}
                action={action}
            />
        );
    }
    if (team?.athleteCount !== 0) return <FileButtons {...source} />;
    return (
        <>
            <Callout text={t('importing.noAthletes')} />
            <EmptyTeamCard team={team} />
        </>
    );
};

const ImportStart = ({ teamChoice, ...source }) => {
    const past = usePastImports();
    return (
        <Page isRefreshable>
            <Intro whose={teamChoice ? 'team' : 'own'} />
            {teamChoice && <TeamField {...teamChoice} />}
            <NextStep
                team={teamChoice?.team}
                isOffline={past.error?.code === 'unreachable'}
                {...source}
            />
            <PastImports snapshot={past} />
        </Page>
    );
};

export default ImportStart;
