import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import CrashGuard from '../components/states/CrashGuard.js';
import { StepAsideContext } from '../src/context/appContexts.js';
import { useStyles } from '../src/theme/index.js';
import TopBar from './TopBar.js';

/**
 * A screen of any stack, under its top bar. An overlay can step aside: that uncovers the screen
 * beneath in one cheap frame, and only then does the stack close it and take it apart.
 */
const ScreenFrame = ({ route, navigation, options, hasSettings, children }) => {
    const styles = useStyles(stylesFor);
    const isFocused = useIsFocused();
    // A store, because React draws its change at once, with whatever was just saved.
    const [aside] = useState(() => createStore(() => false));
    const isAside = useStore(aside);
    const stepAside = useCallback(
        (close) => {
            aside.setState(true);
            requestAnimationFrame(() => setTimeout(close));
        },
        [aside],
    );

    return (
        <View
            inert={!isFocused}
            collapsable={false}
            style={[styles.frame, isAside && styles.aside]}
        >
            <TopBar
                title={options.title}
                canGoBack={navigation.getState().routes[0].key !== route.key}
                hasSettings={hasSettings}
                renderLeft={options.headerLeft}
                renderTitle={options.headerTitle}
                renderRight={options.headerRight}
            />
            <StepAsideContext
                value={options.presentation === 'transparentModal' ? stepAside : null}
            >
                <CrashGuard>{children}</CrashGuard>
            </StepAsideContext>
        </View>
    );
};

const stylesFor = (palette) => ({
    frame: { flex: 1, backgroundColor: palette.page },
    aside: { opacity: 0 },
});

export default ScreenFrame;
