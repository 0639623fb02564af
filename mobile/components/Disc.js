import { StyleSheet, View } from 'react-native';
import { tintOf, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const initialsOf = (name) => {
    const [first, ...rest] = name.split(/\s+/).map(([letter = '']) => letter.toUpperCase());
    return first + (rest.at(-1) ?? '');
};

/** A tinted circle around an `icon`, a short `text`, or the initials of a `name`. */
const Disc = ({ icon, name, text, tone = 'violet', size = 40, style }) => {
    const shape = {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tintOf(usePalette(), tone),
    };
    return (
        <View aria-hidden style={[styles.disc, shape, style]}>
            {icon ? (
                <Icon name={icon} tone={tone} size={size * 0.52} />
            ) : (
                <AppText
                    variant="row"
                    tone={tone}
                    allowFontScaling={false}
                    style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
                >
                    {text ?? initialsOf(name)}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });

export default Disc;
