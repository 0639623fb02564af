import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../src/theme/index.js';
import Choices from './Choices.js';

/** Pinned above a tab's page, to choose among its `views`. */
const ViewSwitch = ({ views, ...props }) => {
    const { t } = useTranslation();
    const options = views.map((value) => ({ value, label: t(`common.views.${value}`) }));
    return (
        <View style={styles.bar}>
            <Choices label={t('common.view')} options={options} {...props} />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 4 },
});

export default ViewSwitch;
