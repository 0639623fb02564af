import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readinessTone } from '../src/theme/index.js';
import Disc from './Disc.js';

const ReadinessDisc = ({ readiness, size }) => {
    const { t } = useTranslation();
    return (
        <View accessible role="img" aria-label={t('home.readiness.score', { readiness })}>
            <Disc text={readiness} tone={readinessTone(readiness)} size={size} />
        </View>
    );
};

export default ReadinessDisc;
