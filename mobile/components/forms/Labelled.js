import { StyleSheet } from 'react-native';
import { messageText } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Column from '../Column.js';

/** A field's label above it, and its error or hint beneath. */
const Labelled = ({ label, error, hint, children, ...props }) => (
    <Column gap={6} {...props}>
        {label ? (
            <AppText variant="label" style={styles.label}>
                {label}
            </AppText>
        ) : null}
        {children}
        {error?.message ? (
            <AppText variant="detail" tone="bad" role="alert">
                {messageText(error.message)}
            </AppText>
        ) : (
            Boolean(hint) && <AppText variant="detail">{hint}</AppText>
        )}
    </Column>
);

// Nearer to its own field than to the one above.
const styles = StyleSheet.create({ label: { marginTop: 4 } });

export default Labelled;
