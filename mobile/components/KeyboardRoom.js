import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Shrinks its content to what the keyboard leaves. Neither platform resizes the window for it. */
const KeyboardRoom = ({ style, children }) => {
    const frame = useRef(null);
    const [top, setTop] = useState(0);
    const handleLayout = () => frame.current?.measureInWindow((_left, y) => setTop(y));
    return (
        <View ref={frame} onLayout={handleLayout} style={styles.fill}>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={top}
                style={[styles.fill, style]}
            >
                {children}
            </KeyboardAvoidingView>
        </View>
    );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default KeyboardRoom;
