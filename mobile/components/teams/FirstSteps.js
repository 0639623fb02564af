import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../src/hooks/useSavedValue.js';
import Badge from '../Badge.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import InviteSheet from './InviteSheet.js';
import WelcomeCard from './WelcomeCard.js';

const Step = ({ name, number, isDone, isNext, onPress }) => {
    const { t } = useTranslation();
    const { title, hint } = t(`teams.firstSteps.${name}`, { returnObjects: true });
    if (isDone) {
        return (
            <ListRow
                leading={<Disc icon="check" tone="good" size={36} />}
                title={title}
                trailing={<Badge label={t('common.done')} tone="good" />}
            />
        );
    }
    return (
        <ListRow
            leading={<Disc text={number} tone={isNext ? 'violet' : 'soft'} size={36} />}
            title={title}
            detail={hint}
            onPress={isNext ? onPress : undefined}
        />
    );
};

/** Leads a new coach from an empty account to a session on an athlete's phone, and then goes. */
const FirstSteps = ({ team, hasAthletes, hasAssigned, onCreate }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isHidden, setHidden] = useLocalValue('hidesFirstSteps');
    const [isInviting, setInviting] = useState(false);
    const handleInvite = () => setInviting(true);

    const steps = [
        { name: 'team', isDone: Boolean(team), onPress: onCreate },
        { name: 'invite', isDone: hasAthletes, onPress: handleInvite },
        {
            name: 'assign',
            isDone: hasAthletes && hasAssigned,
            onPress: () => navigation.navigate('Assign'),
        },
    ];
    const done = steps.filter(({ isDone }) => isDone).length;
    const isFinished = hasAthletes && (hasAssigned || isHidden);
    const hide = { label: t('teams.firstSteps.hide'), onPress: () => setHidden(true) };

    const guide = (
        <>
            {!hasAthletes && <WelcomeCard done={done} count={steps.length} />}
            <SectionHeading title={t('teams.firstSteps.title')} action={hasAthletes && hide} />
            <RowGroup>
                {steps.map((step, index) => (
                    <Step key={step.name} {...step} number={index + 1} isNext={index === done} />
                ))}
            </RowGroup>
            {!hasAthletes && (
                <Button
                    label={t(team ? 'teams.invite.action' : 'teams.firstSteps.start')}
                    onPress={steps[done].onPress}
                />
            )}
            {team && (
                <Card isFlush>
                    <ListRow
                        leading={<Disc icon="file-table-outline" tone="blue" size={36} />}
                        title={t('teams.import')}
                        detail={t('teams.firstSteps.importHint')}
                        onPress={() => navigation.navigate('Import', { teamId: team.id })}
                    />
                </Card>
            )}
        </>
    );

    return (
        <>
            {!isFinished && guide}
            {isInviting && team && <InviteSheet team={team} onClose={() => setInviting(false)} />}
        </>
    );
};

export default FirstSteps;
