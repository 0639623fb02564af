import { markExamples } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/i18n/format.js';
import { SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import { eventTitle } from '../results/wording.js';
import RowBlock, { inBlocks } from '../RowBlock.js';
import SectionHeading from '../SectionHeading.js';
import MarkRow from './MarkRow.js';

/** An event as a list's items. One without entries still has its heading. */
export const blocksOfEvent = (event, lines = []) =>
    (lines.length > 0 ? inBlocks(lines, event.id) : [{ key: event.id }]).map((block) => ({
        ...block,
        event,
        lines,
    }));

/** `boxFor(id)` gives the props of an entry's box, where marks can be typed. */
const EventCard = ({ block, drafts, boxFor, onEdit }) => {
    const { t } = useTranslation();
    const { event, lines } = block;
    const title = eventTitle(event);
    const edit = {
        label: t('common.edit'),
        'aria-label': t('competitions.event.editNamed', { event: title }),
        onPress: onEdit,
    };
    const summary = joinDetails(
        t('terms.athleteCount', { count: lines.length }),
        boxFor &&
            t('competitions.sheet.typeLike', {
                example: markExamples(event.unit).slice(0, 2).join(', '),
            }),
    );
    return (
        <Column gap={SMALL_GAP} role="group" aria-label={title}>
            {!block.joinsPrevious && (
                <Column>
                    <SectionHeading title={title} action={onEdit && edit} />
                    <AppText variant="detail">
                        {lines.length > 0 ? summary : t('competitions.noEntries')}
                    </AppText>
                </Column>
            )}
            {lines.length > 0 && (
                <RowBlock block={block}>
                    {(line) => (
                        <MarkRow
                            key={line.id}
                            line={line}
                            drafts={drafts}
                            box={boxFor && boxFor(line.id)}
                        />
                    )}
                </RowBlock>
            )}
        </Column>
    );
};

export default EventCard;
