import { needsSearch, searchAthletes } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionDraft } from '../../src/hooks/useSessionDraft.js';
import SearchBox from '../forms/SearchBox.js';
import ListPage from '../ListPage.js';
import PaidGate from '../plans/PaidGate.js';
import SectionHeading from '../SectionHeading.js';
import NoMatch from '../states/NoMatch.js';
import AdjustSheet from './AdjustSheet.js';
import DraftFields from './DraftFields.js';
import DraftFooter from './DraftFooter.js';
import ImpactNote from './ImpactNote.js';
import RecipientRow from './RecipientRow.js';
import TemplateField from './TemplateField.js';

const AssignForm = ({ team, members, templates, start, today }) => {
    const { t } = useTranslation();
    const draft = useSessionDraft({ teamId: team.id, members, start });
    const { form, recipients, chosen, changeRecipients } = draft;
    const [query, setQuery] = useState('');
    const [adjusted, setAdjusted] = useState(null);

    const shown = searchAthletes(recipients, query);
    const unchosen = shown.filter(
        (one) => !one.isChosen && !one.readOnly && one.availability !== 'out',
    );
    const hasAll = unchosen.length === 0;
    const handleAdjusted = (own) => {
        changeRecipients([adjusted], {
            own,
            isLightened: false,
            isChosen: adjusted.isChosen || Boolean(own),
        });
        setAdjusted(null);
    };

    const header = (
        <>
            <TemplateField
                control={form.control}
                templates={templates}
                onChosen={draft.recallEffort}
            />
            <DraftFields control={form.control} teamId={team.id} today={today} />
            <SectionHeading
                title={t('planner.assign.athletes', {
                    team: team.name,
                    count: chosen.length,
                    total: members.length,
                })}
                action={{
                    label: t(hasAll ? 'terms.chooseNone' : 'terms.chooseAll'),
                    onPress: () =>
                        changeRecipients(hasAll ? shown : unchosen, { isChosen: !hasAll }),
                }}
            />
            <PaidGate feature="impact">
                <ImpactNote draft={draft} />
            </PaidGate>
            {needsSearch(members, query) && (
                <SearchBox label={t('terms.searchAthletes')} value={query} onChange={setQuery} />
            )}
        </>
    );

    return (
        <>
            <ListPage
                header={header}
                data={shown}
                renderItem={({ item }) => (
                    <RecipientRow
                        recipient={item}
                        onChange={(change) => changeRecipients([item], change)}
                        onAdjust={() => setAdjusted(item)}
                    />
                )}
                empty={<NoMatch />}
                footer={<DraftFooter draft={draft} />}
                // Clipping detaches views on Android, and the header holds text fields.
                removeClippedSubviews={false}
            />
            {adjusted && (
                <AdjustSheet
                    recipient={adjusted}
                    common={form.getValues()}
                    onSave={handleAdjusted}
                    onClose={() => setAdjusted(null)}
                />
            )}
        </>
    );
};

export default AssignForm;
