import i18next from 'i18next';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { PromptsContext } from '../src/context/appContexts.js';
import ConfirmSheet from './ConfirmSheet.js';
import Layer from './Layer.js';
import NoticeBar from './NoticeBar.js';
import UpgradeSheet from './plans/UpgradeSheet.js';

const PromptsProvider = ({ children }) => {
    const [notice, setNotice] = useState(null);
    const [question, setQuestion] = useState(null);
    const [upgrade, setUpgrade] = useState(null);
    const handleNoticeGone = useCallback(() => setNotice(null), []);

    const prompts = useMemo(() => {
        let unsavedForms = 0;
        const confirm = (wording) =>
            new Promise((resolve) => {
                const onAnswer = (answer) => {
                    setQuestion(null);
                    resolve(answer);
                };
                setQuestion({ ...wording, onAnswer });
            });
        return {
            notify: (text, tone = 'good') =>
                setNotice((last) => ({ text, tone, turn: (last?.turn ?? 0) + 1 })),
            offerUpgrade: setUpgrade,
            confirm,
            noteUnsavedForm: () => {
                unsavedForms += 1;
                return () => {
                    unsavedForms -= 1;
                };
            },
            mayCloseForms: async () =>
                unsavedForms === 0 ||
                confirm(i18next.t('common.discardElsewhere', { returnObjects: true })),
        };
    }, []);

    return (
        <PromptsContext value={prompts}>
            <Portal.Host>
                <Layer style={styles.screens}>{children}</Layer>
                {upgrade && <UpgradeSheet {...upgrade} onClose={() => setUpgrade(null)} />}
                {question && <ConfirmSheet {...question} />}
            </Portal.Host>
            {notice && (
                <NoticeBar
                    key={notice.turn}
                    text={notice.text}
                    tone={notice.tone}
                    onGone={handleNoticeGone}
                />
            )}
        </PromptsContext>
    );
};

const styles = StyleSheet.create({ screens: { flex: 1 } });

export default PromptsProvider;
