import { useTranslation } from 'react-i18next';
import { formatNumber, joinDetails } from '../../src/i18n/format.js';
import Disc from '../Disc.js';
import LinkButton from '../LinkButton.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import StatTiles from '../StatTiles.js';
import { describeDates, nameOfFile } from './wording.js';

const TONES = { checkIns: 'blue', logs: 'blue', skipped: 'caution' };

const FileSummary = ({ file, team, preview: { totals }, onChange }) => {
    const { t } = useTranslation();
    const whose =
        team && joinDetails(team.name, t('terms.athleteCount', { count: totals.athletes }));
    const tiles = Object.entries(TONES).map(([name, tone]) => ({
        caption: t(`importing.${name}`),
        value: formatNumber(totals[name]),
        tone: totals[name] > 0 ? tone : 'faint',
    }));
    return (
        <>
            <RowGroup>
                <ListRow
                    leading={<Disc icon="file-table-outline" />}
                    title={nameOfFile(t, file)}
                    detail={[whose, describeDates(t, totals)].filter(Boolean).join('\n')}
                    trailing={
                        <LinkButton
                            label={t('importing.change')}
                            aria-label={t('importing.changeFile')}
                            onPress={onChange}
                        />
                    }
                />
            </RowGroup>
            <StatTiles tiles={tiles} />
        </>
    );
};

export default FileSummary;
