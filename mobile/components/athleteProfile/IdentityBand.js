import { useRoster, useTeams } from '../../src/hooks/useTeams.js';
import Identity from '../Identity.js';
import AvailabilityBadge from '../teams/AvailabilityBadge.js';

const IdentityBand = ({ athlete: { id, displayName, sport } }) => {
    const member = useRoster(useTeams().team?.id).data?.items.find((item) => item.id === id);
    return (
        <Identity name={displayName} detail={sport}>
            <AvailabilityBadge availability={member?.availability} />
        </Identity>
    );
};

export default IdentityBand;
