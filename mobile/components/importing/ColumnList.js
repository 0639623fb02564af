import { NO_COLUMN } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isColumnKey } from '../../src/hooks/useImportPreview.js';
import Badge from '../Badge.js';
import OptionSheet from '../forms/OptionSheet.js';
import ListRow from '../ListRow.js';
import SectionHeading from '../SectionHeading.js';
import ShortList from '../ShortList.js';

const NOT_USED = 'notUsed';

const FieldSheet = ({ column, decisions, onAnswer, onClose }) => {
    const { t } = useTranslation();
    const fields = decisions
        .filter(({ key }) => isColumnKey(key))
        .map(({ key }) => key.split(':')[1]);
    const ownKey = `column:${column.field}`;
    // A required field leaves its column only for another one.
    const canRest =
        !column.field ||
        decisions.some(({ key, options }) => key === ownKey && options.includes(NO_COLUMN));
    return (
        <OptionSheet
            title={t('importing.columnHolds', { header: column.header || column.option })}
            options={[...fields, ...(canRest ? [NOT_USED] : [])].map((value) => ({
                value,
                title: t(`importing.fields.${value}`),
            }))}
            value={column.field ?? NOT_USED}
            onChoose={(field) =>
                field === NOT_USED
                    ? onAnswer(ownKey, NO_COLUMN)
                    : onAnswer(`column:${field}`, column.option)
            }
            onClose={onClose}
        />
    );
};

const ColumnList = ({ preview: { columns, decisions }, onAnswer }) => {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState(null);
    const used = columns.filter(({ field }) => field);
    const renderColumn = (column) => {
        const { header, sample, field, option } = column;
        const title = header || t('importing.noHeader');
        const label = t(`importing.fields.${field ?? NOT_USED}`);
        return (
            <ListRow
                key={option}
                title={title}
                titleVariant="strong"
                detail={sample}
                trailing={<Badge label={label} tone={field ? 'violet' : 'soft'} />}
                onPress={() => setChosen(column)}
            />
        );
    };
    return (
        <>
            <SectionHeading title={t('importing.columns')} />
            <ShortList
                items={[...used, ...columns.filter(({ field }) => !field)]}
                first={used.length + 2}
            >
                {renderColumn}
            </ShortList>
            {chosen && (
                <FieldSheet
                    column={chosen}
                    decisions={decisions}
                    onAnswer={onAnswer}
                    onClose={() => setChosen(null)}
                />
            )}
        </>
    );
};

export default ColumnList;
