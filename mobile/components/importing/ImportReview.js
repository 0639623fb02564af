import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useImportPreview } from '../../src/hooks/useImportPreview.js';
import { useSendImport } from '../../src/hooks/useImports.js';
import Page from '../Page.js';
import ColumnList from './ColumnList.js';
import DecisionList from './DecisionList.js';
import FileSummary from './FileSummary.js';
import FirstRows from './FirstRows.js';
import ImportProgress from './ImportProgress.js';
import QuestionList from './QuestionList.js';
import ReviewFooter from './ReviewFooter.js';
import SkippedLines from './SkippedLines.js';
import UnreadFile from './UnreadFile.js';

const ImportReview = ({ file, team, onImported, onLeave }) => {
    const { t } = useTranslation();
    const { confirm } = usePrompts();
    const reading = useImportPreview(file);
    // A refusal means that the team or the plan has changed since the preview.
    const sending = useSendImport({ onDone: onImported, onRefusal: reading.retry });
    const { preview, choices, importId, answer } = reading;

    const handleImport = () => sending.run(importId, { ...file, choices: preview.choices });
    const handleLeave = async () => {
        const hasAnswered = Object.keys(choices).length > 0;
        if (!hasAnswered || (await confirm(t('importing.discard', { returnObjects: true }))))
            onLeave();
    };

    if (sending.isBusy)
        return <ImportProgress sent={sending.sent} afterwards={t('importing.saving')} />;
    if (!preview) return <UnreadFile reading={reading} onLeave={onLeave} />;
    return (
        <Page footer={<ReviewFooter reading={reading} onImport={handleImport} />}>
            <FileSummary file={file} team={team} preview={preview} onChange={handleLeave} />
            <QuestionList questions={reading.questions} choices={choices} onAnswer={answer} />
            <FirstRows preview={preview} hasNames={Boolean(team)} />
            <SkippedLines preview={preview} />
            <ColumnList preview={preview} onAnswer={answer} />
            <DecisionList decisions={reading.unasked} choices={choices} onAnswer={answer} />
        </Page>
    );
};

export default ImportReview;
