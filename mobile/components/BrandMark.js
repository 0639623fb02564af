import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { usePalette } from '../src/theme/index.js';

/** The load line on a ship's hull. */
const BrandMark = ({ size }) => {
    const { brand, onBrand } = usePalette();
    return (
        <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
            <Rect width={72} height={72} rx={17} fill={brand} />
            <Circle cx={36} cy={36} r={16} stroke={onBrand} strokeWidth={5} fill="none" />
            <Line
                x1={11}
                y1={36}
                x2={61}
                y2={36}
                stroke={onBrand}
                strokeWidth={5}
                strokeLinecap="round"
            />
        </Svg>
    );
};

export default BrandMark;
