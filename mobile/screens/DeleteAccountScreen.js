import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Page from '../components/Page.js';
import PointList from '../components/PointList.js';
import RowGroup from '../components/RowGroup.js';
import DownloadRow from '../components/settings/DownloadRow.js';
import { useMe, usePrompts, useStores } from '../src/context/appContexts.js';
import { useAction } from '../src/hooks/useAction.js';

const DeleteAccountScreen = () => {
    const { t } = useTranslation();
    const { session } = useStores();
    const { confirm } = usePrompts();
    const { roles } = useMe();
    const words = t('settings.deletion', { returnObjects: true });
    const erased = [words.profile, ...roles.flatMap((role) => words[role])];
    const erase = useAction(session.deleteAccount);
    const handleDelete = async () => (await confirm(words.question)) && erase.run();

    const footer = (
        <Button
            variant="danger"
            label={words.action}
            isBusy={erase.isBusy}
            onPress={handleDelete}
        />
    );
    return (
        <Page footer={footer}>
            <AppText variant="title" role="heading">
                {words.heading}
            </AppText>
            <Card>
                <AppText variant="label">{words.erased}</AppText>
                <PointList points={erased} icon="close" tone="bad" />
            </Card>
            {roles.includes('coach') && (
                <Card>
                    <AppText variant="label">{words.kept}</AppText>
                    <PointList points={[words.athletesKeep]} icon="check" tone="good" />
                </Card>
            )}
            <RowGroup>
                <DownloadRow />
            </RowGroup>
        </Page>
    );
};

export default DeleteAccountScreen;
