import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileChoice } from '../../src/hooks/useImports.js';
import { failureText } from '../../src/i18n/format.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import Column from '../Column.js';
import PasteSheet from './PasteSheet.js';

const FileButtons = ({ cells, onCells, onFile }) => {
    const { t } = useTranslation();
    const [isPasting, setPasting] = useState(false);
    const [refusal, setRefusal] = useState(null);
    const { run, isBusy } = useFileChoice({ onFile, onRefusal: setRefusal });
    return (
        <>
            {refusal && (
                <Column role="alert">
                    <Callout icon="alert-circle-outline" tone="bad" text={failureText(refusal)} />
                </Column>
            )}
            <Button
                icon="file-upload-outline"
                label={t('importing.choose')}
                isBusy={isBusy}
                onPress={run}
            />
            <Button
                variant="outline"
                icon="content-paste"
                label={t('importing.paste')}
                onPress={() => setPasting(true)}
            />
            {isPasting && (
                <PasteSheet
                    cells={cells}
                    onChange={onCells}
                    onRead={() => onFile({ text: cells })}
                    onClose={() => setPasting(false)}
                />
            )}
        </>
    );
};

export default FileButtons;
