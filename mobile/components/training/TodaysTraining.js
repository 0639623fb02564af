import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../src/hooks/useRecords.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import LogRow from './LogRow.js';

const TodaysTraining = ({ today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const logs = useRecords('logs').filter(({ date }) => date === today);
    return (
        <>
            <SectionHeading
                title={t('logSession.today')}
                action={{
                    label: t('logSession.log'),
                    onPress: () => navigation.navigate('LogSession'),
                }}
            />
            {logs.length === 0 ? (
                <Card>
                    <AppText tone="soft">{t('logSession.nothingToday')}</AppText>
                </Card>
            ) : (
                <RowGroup>
                    {logs.map((log) => (
                        <LogRow
                            key={log.id}
                            log={log}
                            onPress={() => navigation.navigate('LogSession', { id: log.id })}
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
};

export default TodaysTraining;
