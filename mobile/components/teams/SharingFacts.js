import { useTranslation } from 'react-i18next';
import AppText from '../AppText.js';
import Card from '../Card.js';
import PointList from '../PointList.js';

/** What being on a team shows a coach, and what it never does. */
const SharingFacts = () => {
    const { t } = useTranslation();
    const facts = t('teams.sharing', { returnObjects: true });
    return (
        <>
            <Card>
                <AppText variant="label" role="heading">
                    {facts.seen}
                </AppText>
                <PointList points={facts.shared} icon="eye-outline" tone="blue" />
                <AppText variant="detail">{facts.past}</AppText>
            </Card>
            <Card>
                <AppText variant="label" role="heading">
                    {facts.unseen}
                </AppText>
                <PointList points={facts.private} icon="lock-outline" tone="good" />
            </Card>
        </>
    );
};

export default SharingFacts;
