import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../src/context/appContexts.js';
import { usePalette, useStyles } from '../../src/theme/index.js';
import Column from '../Column.js';
import FormatToolbar from './FormatToolbar.js';

/** The device's editor, under the app's toolbar. It reads `body` once, and then owns the text. */
const WritingSurface = ({ editor, body, onChange }) => {
    const { t } = useTranslation();
    const { RichTextEditor } = useServices();
    const { ink, faint, card, blue } = usePalette();
    const styles = useStyles(stylesFor);
    const [initialBody] = useState(body);
    const [formats, setFormats] = useState([]);
    return (
        <View style={styles.paper}>
            <Column isFilling>
                <RichTextEditor
                    ref={editor}
                    initialBody={initialBody}
                    label={t('journal.prompt')}
                    colors={{ text: ink, hint: faint, background: card, link: blue }}
                    onChange={onChange}
                    onFormatsChange={setFormats}
                />
            </Column>
            <FormatToolbar active={formats} onToggle={(format) => editor.current.toggle(format)} />
        </View>
    );
};

const stylesFor = (palette) => ({
    paper: {
        flex: 1,
        backgroundColor: palette.card,
        borderTopWidth: 1,
        borderColor: palette.outline,
    },
});

export default WritingSurface;
