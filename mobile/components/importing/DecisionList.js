import { useTranslation } from 'react-i18next';
import { isColumnKey } from '../../src/hooks/useImportPreview.js';
import { messageText } from '../../src/i18n/format.js';
import SectionHeading from '../SectionHeading.js';
import ShortList from '../ShortList.js';
import AnswerRow from './AnswerRow.js';

const isName = ({ key }) => key.startsWith('athlete:');

/** What the file settled by itself, any of which can be overruled. Columns have their own list. */
const DecisionList = ({ decisions, choices, onAnswer }) => {
    const { t } = useTranslation();
    const sections = {
        decisions: decisions.filter((decision) => !isName(decision) && !isColumnKey(decision.key)),
        names: decisions.filter(isName),
    };
    return Object.entries(sections)
        .filter(([, items]) => items.length > 0)
        .flatMap(([name, items]) => [
            <SectionHeading key={name} title={t(`importing.${name}`)} />,
            <ShortList key={`${name} list`} items={items} first={4}>
                {(decision) => (
                    <AnswerRow
                        key={decision.key}
                        decision={decision}
                        detail={messageText(decision.message)}
                        value={choices[decision.key] ?? decision.value}
                        onAnswer={onAnswer}
                    />
                )}
            </ShortList>,
        ]);
};

export default DecisionList;
