import Icon from '../Icon.js';
import ListRow from '../ListRow.js';

/** A ListRow that is one of a radio group. */
const OptionRow = ({ isChosen, ...props }) => (
    <ListRow
        role="radio"
        aria-checked={isChosen}
        trailing={
            <Icon
                name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                tone={isChosen ? 'violet' : 'faint'}
            />
        }
        endIcon={null}
        {...props}
    />
);

export default OptionRow;
