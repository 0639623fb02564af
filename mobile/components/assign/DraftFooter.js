import { plannedLoadOf } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatNumber, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

/** Keeps the outcome in view while the coach tries other figures. */
const DraftFooter = ({ draft: { effort, chosen, isSending, handleAssign } }) => {
    const { t } = useTranslation();
    const count = chosen.filter(({ isOverloaded }) => isOverloaded).length;
    const hasImpact = chosen.some(({ impact }) => impact?.projectedZone);
    return (
        <>
            {effort && (
                <AppText
                    variant="detailStrong"
                    tone={count > 0 ? 'caution' : 'soft'}
                    aria-live="polite"
                    isCentered
                >
                    {joinDetails(
                        t('planner.assign.load', { load: formatNumber(plannedLoadOf(effort)) }),
                        hasImpact && t('impact.overloaded', { count }),
                    )}
                </AppText>
            )}
            <Button
                label={t('planner.assign.submit', { count: chosen.length })}
                isBusy={isSending}
                onPress={handleAssign}
            />
        </>
    );
};

export default DraftFooter;
