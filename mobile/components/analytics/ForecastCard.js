import { addDays, outlookOf } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import { withSign } from '../charts/withSign.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import ForecastCourse from './ForecastCourse.js';

const ForecastCard = ({ athlete, competitions }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, displayName, date, performance, forecast } = athlete;
    const outlook = forecast && outlookOf(performance, forecast);
    const peak =
        outlook &&
        t('analytics.forecast.peak', {
            count: outlook.daysToPeak,
            day: formatDate(addDays(date, outlook.daysToPeak)),
        });
    return (
        <Card isFlush role="group" aria-label={t('charts.forecastOf', { label: displayName })}>
            <ListRow
                leading={<Disc name={displayName} />}
                title={displayName}
                detail={peak ?? t('analytics.forecast.noLogs')}
                trailing={
                    outlook && (
                        <Column align="flex-end">
                            <AppText variant="row" tone="blue">
                                {withSign(outlook.change)}
                            </AppText>
                            <AppText variant="caption">{t('analytics.forecast.change')}</AppText>
                        </Column>
                    )
                }
                onPress={() => navigation.navigate('AthleteProfile', { athleteId: id })}
            />
            {forecast && <ForecastCourse athlete={athlete} competitions={competitions} />}
        </Card>
    );
};

export default memo(ForecastCard);
