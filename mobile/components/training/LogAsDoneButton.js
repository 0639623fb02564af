import { logOfWorkout } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';

const LogAsDoneButton = ({ workout, today, ...props }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            label={t('workout.logAsDone')}
            onPress={() =>
                navigation.navigate('LogSession', { values: logOfWorkout(workout, today) })
            }
            {...props}
        />
    );
};

export default LogAsDoneButton;
