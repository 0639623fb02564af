import { memo } from 'react';
import Svg, { Circle, Defs, Line, Path, Rect, Text } from 'react-native-svg';

const Unwrapped = ({ children }) => children;

/**
 * The parts that chart-kit draws with. Its own put a view around each layer and dot, and draw every
 * grid line and label again on a change of range. A group only matters to a rotated label.
 */
export const leanRenderer = {
    Surface: Svg,
    Group: Unwrapped,
    Circle,
    Defs,
    Path,
    Line: memo(Line),
    Rect: memo(Rect),
    Text: memo(Text),
    capabilities: { gradients: false, clipPaths: false },
};
