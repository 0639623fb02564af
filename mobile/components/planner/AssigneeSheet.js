import { ownEffort } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useAdjustShare, useWithdrawShare } from '../../src/hooks/usePlannedWeek.js';
import AdjustSheet from '../assign/AdjustSheet.js';
import Button from '../Button.js';

/** Changes an assigned session for one athlete, or takes them off it. */
const AssigneeSheet = ({ athlete: { id, displayName }, assignment, session, onClose }) => {
    const { t } = useTranslation();
    const { confirm, notify } = usePrompts();
    const named = (key) => t(key, { name: displayName });
    const closeWith = (notice) => () => {
        notify(named(notice));
        onClose();
    };
    const adjust = useAdjustShare({ onDone: closeWith('planner.share.saved') });
    const withdraw = useWithdrawShare({ onDone: closeWith('planner.share.withdrawn') });

    const handleWithdraw = async () => {
        const question = {
            title: named('planner.share.title'),
            message: t('planner.share.message'),
            action: t('planner.share.confirm'),
        };
        if (await confirm(question)) withdraw.run(session.id, id);
    };

    return (
        <AdjustSheet
            recipient={{ displayName, own: ownEffort(assignment, session) }}
            common={session}
            isBusy={adjust.isBusy}
            onSave={(own) => adjust.run(session.id, id, own)}
            onClose={onClose}
        >
            <Button
                variant="danger"
                label={t('planner.share.withdraw')}
                isBusy={withdraw.isBusy}
                onPress={handleWithdraw}
            />
        </AdjustSheet>
    );
};

export default AssigneeSheet;
