import { useReportFailure } from '../../src/hooks/useAction.js';
import Choices from '../Choices.js';
import SectionHeading from '../SectionHeading.js';

/** One of the keys of `icons`. `onChange` resolves once the choice is on disk. */
const SettingsChoice = ({ heading, icons, labelOf, value, onChange }) => {
    const reportFailure = useReportFailure();
    const options = Object.entries(icons).map(([option, icon]) => ({
        value: option,
        icon,
        label: labelOf(option),
    }));
    return (
        <>
            <SectionHeading variant="label" title={heading} />
            <Choices
                label={heading}
                options={options}
                value={value}
                onChange={(option) => onChange(option).catch(reportFailure)}
            />
        </>
    );
};

export default SettingsChoice;
