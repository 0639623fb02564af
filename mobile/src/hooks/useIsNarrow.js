import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

export const useIsNarrow = () => useWindowDimensions().width < ROOMY_WIDTH;
