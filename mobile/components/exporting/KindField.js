import { EXPORT_KINDS } from '@plimsoll/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Disc from '../Disc.js';
import Labelled from '../forms/Labelled.js';
import OptionRow from '../forms/OptionRow.js';
import RowGroup from '../RowGroup.js';

const ICONS = { wellness: 'heart-pulse', results: 'trophy-outline', load: 'dumbbell' };

const KindField = ({ control }) => {
    const { t } = useTranslation();
    const { field } = useController({ control, name: 'kind' });
    return (
        <Labelled label={t('exporting.kind')}>
            <RowGroup role="radiogroup" aria-label={t('exporting.kind')}>
                {EXPORT_KINDS.map((kind) => (
                    <OptionRow
                        key={kind}
                        {...t(`exporting.kinds.${kind}`, { returnObjects: true })}
                        leading={<Disc icon={ICONS[kind]} />}
                        isChosen={kind === field.value}
                        onPress={() => field.onChange(kind)}
                    />
                ))}
            </RowGroup>
        </Labelled>
    );
};

export default KindField;
