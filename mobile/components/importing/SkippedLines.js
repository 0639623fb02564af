import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { messageText } from '../../src/i18n/format.js';
import { GUTTER } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import SectionHeading from '../SectionHeading.js';
import ShortList from '../ShortList.js';
import { describeLines } from './wording.js';

const SkippedLines = ({ preview: { reasons, totals } }) => {
    const { t } = useTranslation();
    if (totals.skipped === 0) return null;
    const unlisted = reasons.reduce((left, { count }) => left - count, totals.skipped);
    return (
        <>
            <SectionHeading title={t('importing.skippedLines')} />
            <ShortList items={reasons} first={4} stripe="caution">
                {(group) => (
                    <Column key={group.reason} accessible gap={2} style={styles.reason}>
                        <AppText variant="strong">{describeLines(t, group)}</AppText>
                        <AppText variant="detail">{messageText(group.reason)}</AppText>
                    </Column>
                )}
            </ShortList>
            {unlisted > 0 && (
                <AppText variant="detail">
                    {t('importing.otherReasons', { count: unlisted })}
                </AppText>
            )}
        </>
    );
};

const styles = StyleSheet.create({ reason: { paddingHorizontal: GUTTER, paddingVertical: 10 } });

export default SkippedLines;
