import { useTranslation } from 'react-i18next';
import { useCloseGuard } from '../../src/hooks/useCloseGuard.js';
import { useTagInput } from '../../src/hooks/useTagInput.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import Input from '../forms/Input.js';
import Labelled from '../forms/Labelled.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';

const TagSheet = ({ tags, onChange, onClose }) => {
    const { t } = useTranslation();
    const { typed, error, suggestions, type, add } = useTagInput(tags, onChange);
    const askToDiscard = useCloseGuard(typed !== '', onClose);

    return (
        <Sheet
            title={t('journal.tags.title')}
            onClose={() => (add(typed) ? onClose() : askToDiscard())}
            footer={<Button label={t('common.done')} onPress={() => add(typed) && onClose()} />}
        >
            <Labelled label={t('journal.tags.field')} error={error} hint={t('journal.tags.hint')}>
                <Input
                    autoFocus
                    label={t('journal.tags.field')}
                    value={typed}
                    isInvalid={Boolean(error)}
                    autoCapitalize="none"
                    enterKeyHint="enter"
                    submitBehavior="submit"
                    blurOnSubmit={false}
                    onChangeText={type}
                    onSubmitEditing={() => add(typed)}
                />
            </Labelled>
            {tags.length > 0 && (
                <Row isWrapping>
                    {tags.map((name) => (
                        <Chip
                            key={name}
                            isChosen
                            icon="close"
                            label={name}
                            aria-label={t('journal.tags.remove', { name })}
                            onPress={() => onChange(tags.filter((tag) => tag !== name))}
                        />
                    ))}
                </Row>
            )}
            {suggestions.length > 0 && (
                <Labelled label={t('journal.tags.suggested')}>
                    <Row isWrapping>
                        {suggestions.map((name) => (
                            <Chip key={name} icon="plus" label={name} onPress={() => add(name)} />
                        ))}
                    </Row>
                </Labelled>
            )}
        </Sheet>
    );
};

export default TagSheet;
