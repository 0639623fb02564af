import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useMarkAllSeen } from '../../src/hooks/useBrief.js';
import SectionHeading from '../SectionHeading.js';

/** A heading that offers "Mark all seen" while the brief has `unseen` check-ins. */
const SeenHeading = ({ title, teamId, unseen }) => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const { run, isBusy } = useMarkAllSeen(teamId, {
        onDone: ({ seen }) => notify(t('brief.markedSeen', { count: seen })),
    });
    const action = { label: t('brief.markAllSeen'), disabled: isBusy, onPress: () => run(unseen) };
    return <SectionHeading title={title} action={unseen.length > 0 && action} />;
};

export default SeenHeading;
