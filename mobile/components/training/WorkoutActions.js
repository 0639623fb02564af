import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Row from '../Row.js';
import LogAsDoneButton from './LogAsDoneButton.js';

/** For a workout that isn't done. A skip asks no question, since one tap takes it back. */
const WorkoutActions = ({ workout, today }) => {
    const { t } = useTranslation();
    const { writer } = useWorkspace();
    const isSkipped = workout.status === 'skipped';
    const toggleSkip = useAction(() =>
        writer.save('assignments', { id: workout.id, status: isSkipped ? 'assigned' : 'skipped' }),
    );
    return (
        <>
            {isSkipped && (
                <AppText variant="detail" isCentered role="status">
                    {t('workout.skippedHint')}
                </AppText>
            )}
            <Row align="stretch">
                <Button
                    isFilling
                    variant="outline"
                    label={t(isSkipped ? 'workout.unskip' : 'workout.skip')}
                    onPress={toggleSkip.run}
                />
                <LogAsDoneButton isFilling workout={workout} today={today} />
            </Row>
        </>
    );
};

export default WorkoutActions;
