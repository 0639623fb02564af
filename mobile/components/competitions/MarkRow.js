import { formatMark, markText } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { faultIn } from '../../src/hooks/useMarkDrafts.js';
import { messageText, NO_FIGURE } from '../../src/i18n/format.js';
import { FONTS, GAP, GUTTER } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Input from '../forms/Input.js';
import ListRow from '../ListRow.js';
import { MARK_KEYBOARD } from '../results/markKeyboard.js';
import PrBadge from '../results/PrBadge.js';
import { eventTitle } from '../results/wording.js';

const standingOf = (t, { status, isPr, record, unit }) => {
    if (status) return t(`results.statuses.${status}`);
    if (isPr) return t('results.event.record');
    return record
        ? t('competitions.sheet.record', { mark: formatMark({ ...record, unit }) })
        : t('competitions.sheet.noRecord');
};

/** One entry on a meet's sheet. With `box`, the props of its Input, the mark can be typed. */
const MarkRow = ({ line, drafts, box }) => {
    const { t } = useTranslation();
    const draft = useStore(drafts.store, (all) => all[line.id]);
    const fault = draft?.wasLeft && faultIn(draft, line);
    const label = t('competitions.sheet.mark', { name: line.displayName, event: eventTitle(line) });

    const mark = box ? (
        <Input
            label={label}
            placeholder={NO_FIGURE}
            value={draft?.text ?? markText(line)}
            isInvalid={Boolean(fault)}
            onChangeText={(text) => drafts.type(line, label, text)}
            onBlur={() => drafts.commit(line)}
            style={styles.box}
            {...MARK_KEYBOARD}
            {...box}
        />
    ) : (
        <AppText variant="row" tone="blue">
            {formatMark(line)}
        </AppText>
    );

    return (
        <View role="group" aria-label={line.displayName}>
            <ListRow
                title={line.displayName}
                titleVariant="strong"
                badge={<PrBadge result={line} />}
                detail={line.pending ? t('common.pending') : standingOf(t, line)}
                trailing={mark}
            />
            {fault && (
                <AppText variant="detail" tone="bad" role="alert" style={styles.error}>
                    {messageText(fault)}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    box: { width: 108, paddingHorizontal: 10, textAlign: 'right', fontFamily: FONTS.bold },
    error: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});

export default MarkRow;
