import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
    AccessibilityInfo,
    Keyboard,
    KeyboardAvoidingView,
    Pressable,
    ScrollView,
    View,
} from 'react-native';
import Modal from 'react-native-modal';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInheritedKeyboard } from '../src/hooks/useInheritedKeyboard.js';
import { useReducedMotion } from '../src/hooks/useReducedMotion.js';
import { GAP, GUTTER, RADIUS, SMALL_GAP, useStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Layer from './Layer.js';
import Row from './Row.js';

const ENTRANCE_MS = 200;

/**
 * A bottom sheet, open for as long as it is rendered. It draws in a portal, where sheets can stack,
 * which iOS's own modals can't.
 */
const Sheet = ({ title, onClose, footer, children }) => {
    const { t } = useTranslation();
    const { width, height } = useSafeAreaFrame();
    const styles = useStyles(stylesFor);
    const { top, bottom } = useSafeAreaInsets();
    const isStill = useReducedMotion();
    const heading = useRef(null);
    // The journal's keyboard can't be dismissed from here, and a box in the sheet may keep one open.
    const marginBottom = useInheritedKeyboard(height);
    // Before the portal draws, so that such a box keeps its focus.
    useLayoutEffect(() => {
        Keyboard.dismiss();
    }, []);

    // A browser has no such call.
    const handleShown = () =>
        heading.current && AccessibilityInfo.sendAccessibilityEvent?.(heading.current, 'focus');
    const handleClose = () => {
        Keyboard.dismiss();
        onClose();
    };
    // Screen readers and keyboards use the Close button.
    const scrim = (
        <Pressable aria-hidden tabIndex={-1} onPress={handleClose} style={styles.scrim} />
    );

    return (
        <Portal>
            <Modal
                isVisible
                coverScreen={false}
                customBackdrop={scrim}
                deviceWidth={width}
                deviceHeight={height}
                backdropOpacity={0.5}
                animationIn={isStill ? 'fadeIn' : 'slideInUp'}
                animationInTiming={ENTRANCE_MS}
                backdropTransitionInTiming={ENTRANCE_MS}
                onModalShow={handleShown}
                onBackButtonPress={handleClose}
                style={styles.modal}
            >
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.room, { paddingTop: top + GUTTER, marginBottom }]}
                >
                    <Layer
                        role="dialog"
                        aria-modal
                        aria-label={title}
                        onAccessibilityEscape={handleClose}
                        style={[styles.sheet, { paddingBottom: bottom + GUTTER }]}
                    >
                        <View style={styles.handle} />
                        <Row style={styles.header}>
                            <AppText
                                ref={heading}
                                variant="section"
                                role="heading"
                                style={styles.title}
                            >
                                {title}
                            </AppText>
                            <IconButton
                                icon="close"
                                tone="soft"
                                label={t('common.close')}
                                onPress={handleClose}
                            />
                        </Row>
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                        {footer && <View style={styles.footer}>{footer}</View>}
                    </Layer>
                </KeyboardAvoidingView>
            </Modal>
        </Portal>
    );
};

const stylesFor = (palette) => ({
    modal: { margin: 0 },
    scrim: { flex: 1, backgroundColor: palette.scrim },
    room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
        flexShrink: 1,
        backgroundColor: palette.card,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        borderRadius: 2,
        marginTop: SMALL_GAP,
        backgroundColor: palette.track,
    },
    header: { paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 4 },
    title: { flex: 1 },
    content: { paddingHorizontal: GUTTER, gap: GAP },
    footer: { paddingHorizontal: GUTTER, paddingTop: GUTTER, gap: SMALL_GAP },
});

export default Sheet;
