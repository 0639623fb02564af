import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, and a visible answer to the finger. */
const Tappable = ({ style, role = 'button', disabled, ...props }) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        {...props}
    />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });

export default Tappable;
