import { needsSearch, searchTemplates } from '@plimsoll/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Labelled from '../forms/Labelled.js';
import SearchBox from '../forms/SearchBox.js';
import ListRow from '../ListRow.js';
import TemplateRow from '../planner/TemplateRow.js';
import RowGroup from '../RowGroup.js';
import Sheet from '../Sheet.js';
import NoMatch from '../states/NoMatch.js';

// A sheet draws all of its rows at once.
const MOST_ROWS = 40;

const TemplateSheet = ({ templates, chosenId, onChoose, onClose }) => {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const found = searchTemplates(templates, query);
    return (
        <Sheet title={t('planner.assign.chooseTemplate')} onClose={onClose}>
            {needsSearch(templates, query) && (
                <SearchBox
                    label={t('planner.templates.search')}
                    value={query}
                    onChange={setQuery}
                />
            )}
            {found.length === 0 ? (
                <NoMatch />
            ) : (
                <RowGroup role="radiogroup">
                    {found.slice(0, MOST_ROWS).map((template) => (
                        <TemplateRow
                            key={template.id}
                            template={template}
                            role="radio"
                            aria-checked={template.id === chosenId}
                            endIcon={template.id === chosenId ? 'check' : null}
                            onPress={() => onChoose(template.id)}
                        />
                    ))}
                </RowGroup>
            )}
            {found.length > MOST_ROWS && (
                <AppText tone="soft">
                    {t('planner.templates.more', { count: found.length - MOST_ROWS })}
                </AppText>
            )}
        </Sheet>
    );
};

/** Calls `onChosen(id, formerId)` after a choice. */
const TemplateField = ({ control, templates, onChosen }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name: 'templateId' });
    const [isOpen, setOpen] = useState(false);
    const template = templates.find(({ id }) => id === field.value);
    const opener = { endIcon: 'chevron-down', onPress: () => setOpen(true) };

    const handleChoose = (id) => {
        setOpen(false);
        onChosen(id, field.value);
        field.onChange(id);
    };

    return (
        <Labelled
            label={t('planner.assign.template')}
            error={fieldState.error && { message: t('planner.assign.templateMissing') }}
        >
            <Card isFlush>
                {template ? (
                    <TemplateRow template={template} {...opener} />
                ) : (
                    <ListRow
                        title={t('planner.assign.chooseTemplate')}
                        titleVariant="body"
                        {...opener}
                    />
                )}
            </Card>
            {isOpen && (
                <TemplateSheet
                    templates={templates}
                    chosenId={field.value}
                    onChoose={handleChoose}
                    onClose={() => setOpen(false)}
                />
            )}
        </Labelled>
    );
};

export default TemplateField;
