import { recordsOn } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../src/hooks/useRecords.js';
import Card from '../Card.js';
import CheckInSummary from '../checkIn/CheckInSummary.js';
import Chip from '../Chip.js';
import LinkButton from '../LinkButton.js';
import Row from '../Row.js';
import SectionHeading from '../SectionHeading.js';

const KINDS = ['pre', 'post'];

/** A day's check-ins from before and after training, and a way to make another of each. */
const SessionCheckIns = ({ date }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const checkIns = recordsOn(useRecords('check-ins'), date).filter(({ kind }) =>
        KINDS.includes(kind),
    );
    const handleOpen = ({ id, kind }) => navigation.navigate('CheckIn', { id, kind, date });

    return (
        <>
            <SectionHeading variant="label" title={t('training.checkIns')} />
            {checkIns.map((checkIn) => (
                <Card key={checkIn.id}>
                    <CheckInSummary checkIn={checkIn} />
                    <LinkButton
                        label={t('training.editCheckIn')}
                        onPress={() => handleOpen(checkIn)}
                    />
                </Card>
            ))}
            <Row align="stretch">
                {KINDS.map((kind) => (
                    <Chip
                        key={kind}
                        isFilling
                        icon="plus"
                        label={t(`terms.checkInKinds.${kind}`)}
                        aria-label={t(`training.checkIn.${kind}`)}
                        onPress={() => handleOpen({ kind })}
                    />
                ))}
            </Row>
        </>
    );
};

export default SessionCheckIns;
