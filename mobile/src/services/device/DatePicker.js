import i18next from 'i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from 'react-native-paper';

const DatePicker = (props) => {
    const { dark } = useTheme();

    return (
        <DateTimePickerModal
            {...props}
            isDarkModeEnabled={dark}
            themeVariant={dark ? 'dark' : 'light'}
            confirmTextIOS={i18next.t('device.confirmDate')}
            cancelTextIOS={i18next.t('device.cancelDate')}
        />
    );
};

export default DatePicker;
