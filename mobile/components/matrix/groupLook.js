import { RISK_TONES } from '../../src/theme/index.js';

/** The name and tone of one of core's matrix groups. */
export const groupLook = (t, group) =>
    group === 'silent'
        ? { name: t('matrix.silent'), tone: 'faint' }
        : { name: t(`terms.risks.${group}`), tone: RISK_TONES[group] };
