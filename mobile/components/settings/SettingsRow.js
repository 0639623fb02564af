import Disc from '../Disc.js';
import ListRow from '../ListRow.js';

const SettingsRow = ({ icon, tone, title, ...props }) => (
    <ListRow
        aria-label={title}
        accessibilityHint={props.detail}
        title={title}
        titleVariant="body"
        leading={<Disc icon={icon} tone={tone} size={36} />}
        {...props}
    />
);

export default SettingsRow;
