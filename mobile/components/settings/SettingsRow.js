import Disc from '../Disc.js';
import ListRow from '../ListRow.js';

const SettingsRow = ({ icon, tone, ...props }) => (
    <ListRow titleVariant="body" leading={<Disc icon={icon} tone={tone} size={36} />} {...props} />
);

export default SettingsRow;
