import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatrix } from '../../src/hooks/useMatrix.js';
import Page from '../Page.js';
import EmptyState from '../states/EmptyState.js';
import SnapshotGate from '../states/SnapshotGate.js';
import InviteSheet from '../teams/InviteSheet.js';
import MatrixList from './MatrixList.js';

const NobodyYet = ({ team }) => {
    const { t } = useTranslation();
    const [isInviting, setInviting] = useState(false);
    return (
        <Page isRefreshable>
            <EmptyState
                icon="view-grid-outline"
                {...t('matrix.empty', { returnObjects: true })}
                action={{ label: t('teams.invite.action'), onPress: () => setInviting(true) }}
            />
            {isInviting && <InviteSheet team={team} onClose={() => setInviting(false)} />}
        </Page>
    );
};

const TeamMatrix = ({ team }) => {
    const snapshot = useMatrix(team.id);
    return (
        <SnapshotGate snapshot={snapshot}>
            {(matrix) =>
                matrix.athletes.length > 0 ? (
                    <MatrixList matrix={matrix} />
                ) : (
                    <NobodyYet team={team} />
                )
            }
        </SnapshotGate>
    );
};

export default TeamMatrix;
