import { needsSearch, searchTemplates } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { usePlan } from '../../src/hooks/usePlan.js';
import { useTemplates } from '../../src/hooks/useTemplates.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import SearchBox from '../forms/SearchBox.js';
import ListPage from '../ListPage.js';
import EmptyState from '../states/EmptyState.js';
import NoMatch from '../states/NoMatch.js';
import TemplateCard from './TemplateCard.js';

const TemplateList = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { offerUpgrade } = usePrompts();
    const { templates, isFull } = useTemplates();
    const limit = usePlan().plan?.limits.templates;
    const [query, setQuery] = useState('');
    const count = templates.length;

    // The builder opens beneath the offer, so that an upgrade leads straight on.
    const handleCreate = () => {
        navigation.navigate('SessionBuilder');
        if (isFull) offerUpgrade({ limit: 'templates' });
    };
    const create = {
        label: t('planner.templates.create'),
        icon: isFull ? 'lock-outline' : 'plus',
        onPress: handleCreate,
    };

    if (count === 0) {
        return (
            <EmptyState
                icon="clipboard-text-outline"
                title={t('planner.templates.none')}
                hint={t('planner.templates.noneHint')}
                action={create}
            />
        );
    }
    return (
        <ListPage
            header={
                <>
                    {needsSearch(templates, query) && (
                        <SearchBox
                            label={t('planner.templates.search')}
                            value={query}
                            onChange={setQuery}
                        />
                    )}
                    <AppText variant="label">
                        {t(limit ? 'planner.templates.used' : 'planner.templates.count', {
                            count,
                            limit,
                        })}
                    </AppText>
                </>
            }
            data={searchTemplates(templates, query)}
            renderItem={({ item }) => <TemplateCard template={item} />}
            empty={<NoMatch />}
            footer={<Button variant={isFull ? 'outline' : 'primary'} {...create} />}
        />
    );
};

export default TemplateList;
