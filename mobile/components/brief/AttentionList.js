import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SMALL_GAP } from '../../src/theme/index.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import AttentionRow from './AttentionRow.js';
import SeenHeading from './SeenHeading.js';
import TalkSheet from './TalkSheet.js';

const SHOWN_AT_FIRST = 6;
const SHOWN_PER_TAP = 20;

// Before anyone has checked in, an empty list is no good news yet.
const NobodyCard = ({ list, hasCheckIns }) => {
    const { t } = useTranslation();
    const wording = hasCheckIns ? `brief.${list}.nobody` : 'brief.tooEarly';
    const disc = hasCheckIns
        ? { icon: 'check', tone: 'good' }
        : { icon: 'clock-outline', tone: 'soft' };
    return (
        <Card isFlush>
            <ListRow leading={<Disc {...disc} />} {...t(wording, { returnObjects: true })} />
        </Card>
    );
};

/** Whom to talk to first; on a plan without that, who reported pain or illness. */
const AttentionList = ({ teamId, brief, isStale }) => {
    const { t } = useTranslation();
    const [shown, setShown] = useState(SHOWN_AT_FIRST);
    const [opened, setOpened] = useState(null);
    const list = brief.attention ? 'attention' : 'painReports';
    const athletes = brief[list];
    const title = t(`brief.${list}.title`);
    const count = Math.min(SHOWN_PER_TAP, athletes.length - shown);
    const canMarkSeen = !isStale && (brief.attention || athletes.length > 0);
    const seenIds = new Set(brief.present.filter(({ seen }) => seen).map(({ id }) => id));

    return (
        <>
            <SeenHeading title={title} teamId={teamId} unseen={canMarkSeen ? brief.unseen : []} />
            <Column role="group" aria-label={title} gap={SMALL_GAP}>
                {athletes.slice(0, shown).map((athlete) => (
                    <AttentionRow
                        key={athlete.id}
                        athlete={athlete}
                        isSeen={seenIds.has(athlete.id)}
                        onPress={() => setOpened(athlete)}
                    />
                ))}
                {athletes.length === 0 && (
                    <NobodyCard list={list} hasCheckIns={brief.checkedIn > 0} />
                )}
                {count > 0 && (
                    <Button
                        variant="outline"
                        label={t('common.showMore', { count })}
                        onPress={() => setShown(shown + count)}
                    />
                )}
            </Column>
            {opened && <TalkSheet athlete={opened} brief={brief} onClose={() => setOpened(null)} />}
        </>
    );
};

export default AttentionList;
