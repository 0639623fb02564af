import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecords, useRecordsProgress } from '../../src/hooks/useRecords.js';
import { useIsOffline } from '../../src/hooks/useSync.js';
import { formatSeconds } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import IconButton from '../IconButton.js';
import ListRow from '../ListRow.js';
import PendingBadge from '../PendingBadge.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import Spinner from '../states/Spinner.js';
import PresetSheet from './PresetSheet.js';

const shortestFirst = (a, b) => a.seconds - b.seconds || a.label.localeCompare(b.label);

const PresetRow = ({ preset, onStart, onEdit }) => {
    const { t } = useTranslation();
    const { label, seconds } = preset;
    const time = formatSeconds(seconds);
    return (
        <Row gap={0} style={styles.row}>
            <Column isFilling>
                <ListRow
                    aria-label={t('restTimer.preset.start', { label, time })}
                    leading={<Disc icon="play" size={36} />}
                    title={label}
                    badge={<PendingBadge record={preset} />}
                    trailing={
                        <AppText variant="row" tone="blue">
                            {time}
                        </AppText>
                    }
                    endIcon={null}
                    onPress={() => onStart(preset)}
                />
            </Column>
            <IconButton
                icon="pencil-outline"
                tone="soft"
                size={20}
                label={t('restTimer.preset.editNamed', { label })}
                onPress={() => onEdit(preset)}
            />
        </Row>
    );
};

const NoPresets = () => {
    const { t } = useTranslation();
    const { hasFetched, isWhole } = useRecordsProgress(['timer-presets']);
    const isOffline = useIsOffline();
    if (!isWhole || (!hasFetched && !isOffline)) return <Spinner />;
    return (
        <Card>
            <AppText tone="soft">
                {t(hasFetched ? 'restTimer.noPresets' : 'restTimer.presetsOnTheirWay')}
            </AppText>
        </Card>
    );
};

const PresetList = ({ onStart }) => {
    const { t } = useTranslation();
    const presets = [...useRecords('timer-presets')].sort(shortestFirst);
    const [edited, setEdited] = useState(null);
    return (
        <>
            <SectionHeading
                title={t('restTimer.presets')}
                action={{ label: t('restTimer.preset.add'), onPress: () => setEdited({}) }}
            />
            {presets.length === 0 ? (
                <NoPresets />
            ) : (
                <RowGroup>
                    {presets.map((preset) => (
                        <PresetRow
                            key={preset.id}
                            preset={preset}
                            onStart={onStart}
                            onEdit={setEdited}
                        />
                    ))}
                </RowGroup>
            )}
            {edited && <PresetSheet preset={edited} onClose={() => setEdited(null)} />}
        </>
    );
};

const styles = StyleSheet.create({ row: { paddingRight: 4 } });

export default PresetList;
