import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { usePalette } from '../src/theme/index.js';

/** Decoration only: the control or the text beside it carries the name. */
const Icon = ({ name, size = 22, tone = 'soft' }) => (
    <MaterialDesignIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />
);

export default memo(Icon);
