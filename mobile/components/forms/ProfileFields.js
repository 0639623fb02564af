import { useTranslation } from 'react-i18next';
import TextField from './TextField.js';

const ProfileFields = ({ control }) => {
    const { t } = useTranslation();
    return (
        <>
            <TextField
                control={control}
                name="displayName"
                label={t('signIn.displayName')}
                autoComplete="name"
                autoCapitalize="words"
            />
            <TextField
                control={control}
                name="sport"
                label={t('signIn.sport')}
                placeholder={t('signIn.sportExample')}
            />
        </>
    );
};

export default ProfileFields;
