import Chip from './Chip.js';
import Row from './Row.js';

/** One of `options`, each `{ value, label }`: chips of equal width, or wrapping ones. */
const Choices = ({ label, options, value, onChange, isWrapping }) => (
    <Row
        role="radiogroup"
        aria-label={label}
        align="stretch"
        gap={options.length > 3 && !isWrapping ? 4 : undefined}
        isWrapping={isWrapping}
    >
        {options.map(({ value: option, ...chip }) => (
            <Chip
                key={option}
                role="radio"
                isChosen={option === value}
                isFilling={!isWrapping}
                onPress={() => onChange(option)}
                {...chip}
            />
        ))}
    </Row>
);

export default Choices;
