import { SKIP_NAME } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { messageText } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Choices from '../Choices.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import AnswerRow from './AnswerRow.js';

const MOST_CHIPS = 6;
const OPEN_AT_ONCE = 15;

const QuestionCard = ({ question, value, onAnswer }) => {
    const { key, message, options } = question;
    return (
        <Card stripe={value ? 'good' : 'caution'}>
            <AppText variant="strong">{messageText(message)}</AppText>
            {options.length <= MOST_CHIPS ? (
                <Choices
                    isWrapping
                    label={messageText(message)}
                    options={options.map((option) => ({
                        value: option,
                        label: messageText(option),
                    }))}
                    value={value}
                    onChange={(option) => onAnswer(key, option)}
                />
            ) : (
                <RowGroup>
                    <AnswerRow
                        decision={question}
                        value={value}
                        onAnswer={onAnswer}
                        endIcon="chevron-down"
                    />
                </RowGroup>
            )}
        </Card>
    );
};

/** An answered question keeps its place, so that nothing moves under the thumb. */
const QuestionList = ({ questions, choices, onAnswer }) => {
    const { t } = useTranslation();
    if (questions.length === 0) return null;
    const open = questions.filter(({ key }) => !choices[key]);
    const later = new Set(open.slice(OPEN_AT_ONCE));
    const names = open.filter(({ options }) => options.at(-1) === SKIP_NAME).map(({ key }) => key);
    const skipNames = names.length > 1 && {
        label: t('importing.skipNames', { count: names.length }),
        onPress: () => onAnswer(names, SKIP_NAME),
    };
    return (
        <>
            <SectionHeading title={t('importing.questions')} action={skipNames} />
            {questions
                .filter((question) => !later.has(question))
                .map((question) => (
                    <QuestionCard
                        key={question.key}
                        question={question}
                        value={choices[question.key]}
                        onAnswer={onAnswer}
                    />
                ))}
        </>
    );
};

export default QuestionList;
