import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from './ListRow.js';
import RowGroup from './RowGroup.js';

const STEP = 50;

/** A RowGroup of the `first` few items, drawn by `children(item)`, and a row that shows more. */
const ShortList = ({ items, first, children, ...props }) => {
    const { t } = useTranslation();
    const [extra, setExtra] = useState(0);
    const shown = items.slice(0, first + extra);
    const count = Math.min(items.length - shown.length, STEP);
    if (items.length === 0) return null;
    return (
        <RowGroup {...props}>
            {shown.map(children)}
            {count > 0 && (
                <ListRow
                    title={t('common.showMore', { count })}
                    titleVariant="body"
                    endIcon="chevron-down"
                    onPress={() => setExtra(extra + STEP)}
                />
            )}
        </RowGroup>
    );
};

export default ShortList;
