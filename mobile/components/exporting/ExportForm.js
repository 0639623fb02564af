import { addDays, EXPORT_KINDS, exportQuery } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { useExport } from '../../src/hooks/useExport.js';
import { useFormTeam } from '../../src/hooks/useFormTeam.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { useToday } from '../../src/hooks/useToday.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import TeamField from '../forms/TeamField.js';
import Page from '../Page.js';
import KindField from './KindField.js';
import RangeFields from './RangeFields.js';

const USUAL_DAYS = 28;

const ExportForm = ({ isOffline }) => {
    const { t } = useTranslation();
    const today = useToday();
    const choice = useFormTeam();
    const { run, isBusy } = useExport();
    const form = useSchemaForm(exportQuery, {
        kind: EXPORT_KINDS[0],
        from: addDays(today, 1 - USUAL_DAYS),
        to: today,
    });
    const footer = isOffline ? (
        <Callout icon="cloud-off-outline" tone="caution" text={t('exporting.offline')} />
    ) : (
        <Button
            icon="export-variant"
            label={t(isBusy ? 'exporting.busy' : 'exporting.action')}
            isBusy={isBusy}
            onPress={form.handleSubmit((range) => run(choice.team, range))}
        />
    );
    return (
        <Page footer={footer}>
            <KindField control={form.control} />
            <TeamField {...choice} />
            <RangeFields form={form} today={today} />
            <AppText variant="detail">{t('exporting.care')}</AppText>
        </Page>
    );
};

export default ExportForm;
