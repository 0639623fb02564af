import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../src/theme/index.js';
import Card from '../Card.js';
import Column from '../Column.js';
import LinkButton from '../LinkButton.js';
import Row from '../Row.js';
import TemplateRow from './TemplateRow.js';

const TemplateCard = ({ template }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, name, readOnly } = template;
    return (
        <Card isFlush>
            <Row gap={0}>
                <Column isFilling>
                    <TemplateRow
                        template={template}
                        endIcon={null}
                        onPress={() => navigation.navigate('SessionBuilder', { id })}
                    />
                </Column>
                {!readOnly && (
                    <LinkButton
                        label={t('planner.assign.action')}
                        aria-label={t('planner.templates.assign', { name })}
                        onPress={() => navigation.navigate('Assign', { templateId: id })}
                        style={styles.assign}
                    />
                )}
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({ assign: { paddingRight: GUTTER } });

export default TemplateCard;
