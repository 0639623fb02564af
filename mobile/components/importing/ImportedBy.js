import { isEditedSinceImport } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../src/context/appContexts.js';
import { useImporters } from '../../src/hooks/useImports.js';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import { GAP, GUTTER } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Row from '../Row.js';

const describeImporter = (t, { data, error, isFetching }, importId) => {
    const importer = data?.items.find((one) => one.importId === importId);
    // Only a fresh list shows that the importer's account is gone.
    if (!importer)
        return t(data && !error && !isFetching ? 'importing.by.gone' : 'importing.by.unknown');
    return t(importer.isSelf ? 'importing.by.self' : 'importing.by.other', {
        name: importer.displayName,
        date: formatDate(importer.createdAt, 'withYear'),
    });
};

/** Says that a record was imported, and to its athlete by whom. `isInset` suits a flush Card. */
const ImportedBy = ({ record, isInset }) => {
    const { t } = useTranslation();
    const { id } = useMe();
    const importers = useImporters(record?.importId && record.athleteId === id);
    if (!record?.importId) return null;
    return (
        <Row style={isInset && styles.inset}>
            <Icon name="file-table-outline" size={16} tone="faint" />
            <AppText variant="detail" style={styles.text}>
                {joinDetails(
                    describeImporter(t, importers, record.importId),
                    isEditedSinceImport(record) && t('importing.by.edited'),
                )}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    inset: { paddingHorizontal: GUTTER, paddingBottom: GAP },
    text: { flex: 1 },
});

export default ImportedBy;
