import { useTranslation } from 'react-i18next';
import { useMatrix } from '../../src/hooks/useMatrix.js';
import SnapshotGate from '../states/SnapshotGate.js';
import NoAthletes from '../teams/NoAthletes.js';
import MatrixList from './MatrixList.js';

const TeamMatrix = ({ team }) => {
    const { t } = useTranslation();
    const snapshot = useMatrix(team.id);
    return (
        <SnapshotGate snapshot={snapshot}>
            {(matrix) =>
                matrix.athletes.length > 0 ? (
                    <MatrixList matrix={matrix} />
                ) : (
                    <NoAthletes team={team} hint={t('matrix.noAthletes')} />
                )
            }
        </SnapshotGate>
    );
};

export default TeamMatrix;
