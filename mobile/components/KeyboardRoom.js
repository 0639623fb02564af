import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useInheritedKeyboard } from '../src/hooks/useInheritedKeyboard.js';

/** Shrinks its content to what the keyboard leaves. Neither platform resizes the window for it. */
const KeyboardRoom = ({ children }) => {
    const frame = useRef(null);
    const [top, setTop] = useState(0);
    const [bottom, setBottom] = useState(0);
    const marginBottom = useInheritedKeyboard(bottom);
    const handleLayout = () =>
        frame.current?.measureInWindow((_left, y, _width, height) => {
            setTop(y);
            setBottom(y + height);
        });
    return (
        <View ref={frame} onLayout={handleLayout} style={styles.fill}>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={top}
                style={[styles.fill, { marginBottom }]}
            >
                {children}
            </KeyboardAvoidingView>
        </View>
    );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default KeyboardRoom;
