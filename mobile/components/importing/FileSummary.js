import { useTranslation } from 'react-i18next';
import { formatNumber, joinDetails } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import LinkButton from '../LinkButton.js';
import Row from '../Row.js';
import StatTiles from '../StatTiles.js';
import { describeDates, nameOfFile } from './wording.js';

const TONES = { checkIns: 'blue', logs: 'blue', skipped: 'caution' };

const FileSummary = ({ file, team, preview: { totals }, onChange }) => {
    const { t } = useTranslation();
    const whose =
        team && joinDetails(team.name, t('terms.athleteCount', { count: totals.athletes }));
    const facts = [whose, describeDates(t, totals)].filter(Boolean);
    const tiles = Object.entries(TONES).map(([name, tone]) => ({
        caption: t(`importing.${name}`),
        value: formatNumber(totals[name]),
        tone: totals[name] > 0 ? tone : 'faint',
    }));
    return (
        <>
            <Card>
                <Row gap={GAP}>
                    <Column isFilling>
                        <AppText variant="row" numberOfLines={2}>
                            {nameOfFile(t, file)}
                        </AppText>
                    </Column>
                    <LinkButton
                        label={t('importing.change')}
                        aria-label={t('importing.changeFile')}
                        onPress={onChange}
                    />
                </Row>
                {facts.length > 0 && <AppText variant="detail">{facts.join('\n')}</AppText>}
            </Card>
            <StatTiles tiles={tiles} />
        </>
    );
};

export default FileSummary;
