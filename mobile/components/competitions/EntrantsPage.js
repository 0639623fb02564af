import { byName, formatMark, needsSearch, searchAthletes } from '@plimsoll/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import AppText from '../AppText.js';
import Labelled from '../forms/Labelled.js';
import SearchBox from '../forms/SearchBox.js';
import Icon from '../Icon.js';
import ListPage from '../ListPage.js';
import ListRow from '../ListRow.js';
import RowBlock, { inBlocks } from '../RowBlock.js';
import SectionHeading from '../SectionHeading.js';
import NoMatch from '../states/NoMatch.js';
import AvailabilityBadge from '../teams/AvailabilityBadge.js';
import ReadOnlyBadge from '../teams/ReadOnlyBadge.js';

const EntrantRow = ({ athlete, entry, isEntered, onToggle }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    const { displayName, availability, readOnly } = athlete;
    const mark = entry && formatMark(entry);
    return (
        <ListRow
            role="checkbox"
            aria-checked={isEntered}
            leading={
                <Icon
                    name={isEntered ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    tone={isEntered ? 'violet' : 'faint'}
                />
            }
            title={displayName}
            titleVariant="strong"
            badge={readOnly ? <ReadOnlyBadge /> : <AvailabilityBadge availability={availability} />}
            detail={mark && (isEntered ? mark : t('competitions.event.keepsResult', { mark }))}
            endIcon={null}
            onPress={readOnly && !isEntered ? () => offerUpgrade({ limit: 'athletes' }) : onToggle}
        />
    );
};

/** An event's fields, as `children`, and who of `athletes` is in it. `entries` are those it has now. */
const EntrantsPage = ({ control, athletes, entries, children, ...page }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name: 'athleteIds' });
    const [search, setSearch] = useState('');
    const entered = new Set(field.value);
    const shown = byName(searchAthletes(athletes, search));

    const handleToggle = (id) =>
        field.onChange(
            entered.has(id) ? field.value.filter((other) => other !== id) : [...entered, id],
        );
    const isEntered = ({ id }) => entered.has(id);
    const able = shown.filter(({ readOnly, availability }) => !readOnly && availability !== 'out');
    const unlisted = athletes.filter((athlete) => isEntered(athlete) && !shown.includes(athlete));
    const enter = (chosen) => field.onChange([...unlisted, ...chosen].map(({ id }) => id));
    const action = shown.some(isEntered)
        ? { label: t('terms.chooseNone'), onPress: () => enter([]) }
        : { label: t('terms.chooseAll'), onPress: () => enter(able) };
    const count = athletes.filter(isEntered).length;

    const header = (
        <>
            {children}
            <Labelled error={fieldState.error}>
                <SectionHeading
                    title={t('competitions.event.entered', { count })}
                    action={athletes.length > 0 && action}
                />
            </Labelled>
            {needsSearch(athletes, search) && (
                <SearchBox label={t('terms.searchAthletes')} value={search} onChange={setSearch} />
            )}
            {athletes.length === 0 && (
                <AppText tone="soft">{t('competitions.event.noAthletes')}</AppText>
            )}
            {search !== '' && shown.length === 0 && <NoMatch />}
        </>
    );
    const renderRow = (athlete) => (
        <EntrantRow
            key={athlete.id}
            athlete={athlete}
            entry={entries.find(({ athleteId }) => athleteId === athlete.id)}
            isEntered={isEntered(athlete)}
            onToggle={() => handleToggle(athlete.id)}
        />
    );

    return (
        <ListPage
            header={header}
            data={inBlocks(shown, 'athletes')}
            renderItem={({ item }) => <RowBlock block={item}>{renderRow}</RowBlock>}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            isRefreshable={false}
            // Clipping detaches views on Android, and the header holds text fields.
            removeClippedSubviews={false}
            {...page}
        />
    );
};

export default EntrantsPage;
