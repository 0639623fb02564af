import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ExerciseOrderList from '../../components/builder/ExerciseOrderList.js';
import TemplateMenu from '../../components/builder/TemplateMenu.js';
import Button from '../../components/Button.js';
import Callout from '../../components/Callout.js';
import TextField from '../../components/forms/TextField.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { usePrompts } from '../../src/context/appContexts.js';
import { useDragOrder } from '../../src/hooks/useDragOrder.js';
import { useTemplateForm } from '../../src/hooks/useTemplateForm.js';

/** Params: `id` to edit a template, `values` to start a new one from, or a `refused` write. */
const SessionBuilderScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    const template = useTemplateForm(route.params ?? {});
    const { control } = template.form;
    const exercises = useFieldArray({ control, name: 'exercises' });
    const order = useDragOrder(
        exercises.fields.map(({ id }) => id),
        exercises.move,
    );

    const buttons = (
        <Row align="stretch">
            <Button
                isFilling
                variant="outline"
                label={t('common.save')}
                disabled={template.isSaving}
                onPress={template.saveThen(() => navigation.goBack())}
            />
            <Button
                isFilling
                label={t('builder.saveAndAssign')}
                disabled={template.isSaving}
                onPress={template.saveThen((templateId) =>
                    navigation.replace('Assign', { templateId, date: route.params?.date }),
                )}
            />
        </Row>
    );

    return (
        <Page footer={buttons} {...order.pageProps}>
            {template.isBeyondPlan && (
                <Callout
                    icon="lock-outline"
                    tone="caution"
                    text={t(template.isStored ? 'builder.readOnly' : 'builder.noRoom')}
                    action={{
                        label: t('common.upgrade'),
                        onPress: () => offerUpgrade({ limit: 'templates' }),
                    }}
                />
            )}
            <TextField
                control={control}
                name="name"
                label={t('builder.name')}
                placeholder={t('builder.nameExample')}
            />
            <ExerciseOrderList exercises={exercises} order={order} />
            {template.isStored && (
                <TemplateMenu
                    onDuplicate={template.handleDuplicate}
                    onDelete={template.handleDelete}
                />
            )}
        </Page>
    );
};

export default SessionBuilderScreen;
