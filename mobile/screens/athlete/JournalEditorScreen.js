import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Callout from '../../components/Callout.js';
import IconButton from '../../components/IconButton.js';
import EntryDetails from '../../components/journal/EntryDetails.js';
import WritingSurface from '../../components/journal/WritingSurface.js';
import KeyboardRoom from '../../components/KeyboardRoom.js';
import LinkButton from '../../components/LinkButton.js';
import Row from '../../components/Row.js';
import { useJournalEditor } from '../../src/hooks/useJournalEditor.js';
import { GUTTER, SMALL_GAP } from '../../src/theme/index.js';

const EditorActions = ({ onUndo, onDone }) => {
    const { t } = useTranslation();
    return (
        <Row gap={4} style={styles.actions}>
            <IconButton
                icon="undo-variant"
                tone="soft"
                label={t('journal.undo')}
                onPress={onUndo}
            />
            <LinkButton label={t('common.done')} onPress={onDone} />
        </Row>
    );
};

const JournalEditorScreen = ({ navigation }) => {
    const { draft, warning, change, handleDone, handleDelete } = useJournalEditor();
    const editor = useRef(null);

    useLayoutEffect(() => {
        const actions = <EditorActions onUndo={() => editor.current.undo()} onDone={handleDone} />;
        navigation.setOptions({ headerRight: () => actions });
    }, [navigation, handleDone]);

    return (
        <KeyboardRoom>
            <EntryDetails draft={draft} onChange={change} onDelete={handleDelete} />
            {warning && (
                <View role="alert" style={styles.warning}>
                    <Callout icon="alert-circle-outline" tone="bad" text={warning} />
                </View>
            )}
            <WritingSurface
                editor={editor}
                body={draft.body}
                onChange={(body) => change({ body })}
            />
        </KeyboardRoom>
    );
};

const styles = StyleSheet.create({
    actions: { paddingRight: 4 },
    warning: { paddingHorizontal: GUTTER, paddingBottom: SMALL_GAP },
});

export default JournalEditorScreen;
