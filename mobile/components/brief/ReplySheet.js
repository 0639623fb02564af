import { replySchema } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useRespond } from '../../src/hooks/useBrief.js';
import { useCloseGuard } from '../../src/hooks/useCloseGuard.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import TextField from '../forms/TextField.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';

const ReplySheet = ({ athleteId, checkIn, reply, onClose }) => {
    const { t } = useTranslation();
    const { confirm, notify } = usePrompts();
    const form = useSchemaForm(replySchema, { reply: reply ?? '' });
    const respond = useRespond(athleteId, checkIn, { form, onDone: onClose });
    const handleClose = useCloseGuard(form.formState.isDirty, onClose);

    const handleSend = form.handleSubmit(async (fields) => {
        if (await respond.run(fields.reply)) notify(t('brief.response.sent'));
    });
    const handleWithdraw = async () => {
        if (await confirm(t('brief.response.withdrawQuestion', { returnObjects: true })))
            respond.run(null);
    };
    const append = (sentence) =>
        form.setValue('reply', `${form.getValues('reply').trim()} ${sentence}`.trim(), {
            shouldDirty: true,
            shouldValidate: true,
        });

    const buttons = (
        <>
            <Button label={t('brief.response.send')} isBusy={respond.isBusy} onPress={handleSend} />
            {reply ? (
                <Button
                    variant="quiet"
                    label={t('brief.response.withdraw')}
                    onPress={handleWithdraw}
                />
            ) : null}
        </>
    );
    return (
        <Sheet title={t('brief.response.reply')} onClose={handleClose} footer={buttons}>
            <TextField
                control={form.control}
                name="reply"
                label={t('brief.response.yours')}
                hint={t('brief.response.hint')}
                multiline
            />
            <Row isWrapping>
                {t('brief.response.suggestions', { returnObjects: true }).map((sentence) => (
                    <Chip key={sentence} label={sentence} onPress={() => append(sentence)} />
                ))}
            </Row>
        </Sheet>
    );
};

export default ReplySheet;
