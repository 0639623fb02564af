import { recordsOn, WELLNESS_ITEMS } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../src/hooks/useRecords.js';
import { joinDetails } from '../../src/i18n/format.js';
import { readinessTone } from '../../src/theme/index.js';
import Chip from '../Chip.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import PendingBadge from '../PendingBadge.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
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
    const answersOf = (checkIn) =>
        WELLNESS_ITEMS.map((item) => `${t(`terms.items.${item}`)}\u00a0${checkIn[item]}`);

    return (
        <>
            <SectionHeading variant="label" title={t('training.checkIns')} />
            {checkIns.length > 0 && (
                <RowGroup>
                    {checkIns.map((checkIn) => (
                        <ListRow
                            key={checkIn.id}
                            leading={
                                <Disc
                                    text={String(checkIn.readiness)}
                                    tone={readinessTone(checkIn.readiness)}
                                />
                            }
                            title={t(`terms.checkInKinds.${checkIn.kind}`)}
                            badge={<PendingBadge record={checkIn} />}
                            detail={joinDetails(...answersOf(checkIn))}
                            onPress={() => handleOpen(checkIn)}
                        />
                    ))}
                </RowGroup>
            )}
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
