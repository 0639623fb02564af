import PaidGate from '../plans/PaidGate.js';
import SnapshotGate from '../states/SnapshotGate.js';
import AttentionList from './AttentionList.js';
import TurnoutCard from './TurnoutCard.js';

/** For the inside of a Page, which shows the offline strip itself. */
const MorningBrief = ({ team, snapshot }) => {
    if (!snapshot.data) return <SnapshotGate snapshot={snapshot} />;
    const shared = { teamId: team.id, brief: snapshot.data, isStale: Boolean(snapshot.error) };
    return (
        <>
            <TurnoutCard {...shared} />
            <AttentionList key={team.id} {...shared} />
            {!snapshot.data.attention && <PaidGate feature="attention" />}
        </>
    );
};

export default MorningBrief;
