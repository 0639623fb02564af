import { useId, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useLayers = create(() => ({ ids: [] }));

/**
 * The app's screens, or one sheet. A phone's screen reader reaches only the newest layer: unlike a
 * browser's, it takes no notice of `aria-modal`.
 */
const Layer = (props) => {
    const id = useId();
    const isCovered = useLayers(({ ids }) => ids.slice(0, -1).includes(id));
    useLayoutEffect(() => {
        useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
        return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((one) => one !== id) }));
    }, [id]);
    return (
        <View
            // Or hiding it would make it a native view, and move everything inside to a new parent.
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            {...props}
        />
    );
};

export default Layer;
