import { BODY_AREAS, BODY_SIDES, reportsPainOrIllness } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import Chip from '../Chip.js';
import Choices from '../Choices.js';
import Labelled from '../forms/Labelled.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';

const NO_PAIN = { painArea: null, painSide: null };

/** Each choice goes to `onChange` at once, so closing the sheet loses nothing. */
const PainSheet = ({ report, onChange, onClose }) => {
    const { t } = useTranslation();
    const { ill, painArea, painSide } = report;
    const optionsOf = (values, key) =>
        values.map((value) => ({ value, label: t(`pain.${key}.${value}`) }));
    const handleClear = () => {
        onChange({ ill: null, ...NO_PAIN });
        onClose();
    };

    // The side stays in view beside the buttons, however far the areas scroll.
    const footer = (
        <>
            <Labelled label={t('pain.side')}>
                <Choices
                    label={t('pain.side')}
                    options={optionsOf(BODY_SIDES, 'sides').map((side) => ({
                        ...side,
                        disabled: !painArea,
                    }))}
                    value={painSide}
                    onChange={(side) => onChange({ painSide: side === painSide ? null : side })}
                />
            </Labelled>
            <Row style={{ marginTop: 4 }}>
                {reportsPainOrIllness(report) && (
                    <Button
                        isFilling
                        variant="outline"
                        label={t('common.clear')}
                        onPress={handleClear}
                    />
                )}
                <Button isFilling label={t('common.done')} onPress={onClose} />
            </Row>
        </>
    );
    return (
        <Sheet title={t('pain.title')} onClose={onClose} footer={footer}>
            <Chip
                role="checkbox"
                icon="thermometer"
                label={t('pain.imIll')}
                isChosen={Boolean(ill)}
                onPress={() => onChange({ ill: ill ? null : true })}
            />
            <Labelled label={t('pain.where')}>
                <Choices
                    isWrapping
                    label={t('pain.where')}
                    options={optionsOf(BODY_AREAS, 'areas')}
                    value={painArea}
                    onChange={(area) => onChange(area === painArea ? NO_PAIN : { painArea: area })}
                />
            </Labelled>
        </Sheet>
    );
};

export default PainSheet;
