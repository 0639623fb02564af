import { MODEL_FIELDS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import StatTiles from '../StatTiles.js';

const ModelTiles = ({ figures }) => {
    const { t } = useTranslation();
    const tiles = MODEL_FIELDS.map((field) => ({
        value: formatNumber(figures[field]),
        caption: t(`history.model.${field}`),
        tone: 'ink',
    }));
    return <StatTiles tiles={tiles} />;
};

export default ModelTiles;
