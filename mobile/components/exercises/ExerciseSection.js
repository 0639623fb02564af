import { useTranslation } from 'react-i18next';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import ExerciseRow from './ExerciseRow.js';

/** Numbered exercises under their count. `rowProps(exercise, index)` are more props for each row. */
const ExerciseSection = ({ exercises, rowProps }) => {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeading title={t('exercises.counted', { count: exercises.length })} />
            <RowGroup>
                {exercises.map((exercise, index) => (
                    <ExerciseRow
                        key={index}
                        number={index + 1}
                        exercise={exercise}
                        {...rowProps(exercise, index)}
                    />
                ))}
            </RowGroup>
        </>
    );
};

export default ExerciseSection;
