import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useDispatch, useSelector } from 'react-redux';

import SegmentedControl from '~/components/controls/SegmentedControl';
import { reportFailure } from '~/components/hooks/useAsyncAction';
import { SPACING } from '~/global/theme';
import { LANGUAGES } from '~/locales/languages';
import { updateSettings } from '~/store/actions/settings';
import { selectSettings } from '~/store/reducers/settings';

import SettingsSection from './SettingsSection';

export default function LanguageSettings() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { languageId = null } = useSelector(selectSettings);

    function saveLanguage(id) {
        dispatch(updateSettings({ languageId: id })).catch(error => reportFailure('saveLanguage', error));
    }

    return (
        <SettingsSection title={t`Language`}>
            <SegmentedControl
                label={t`Language`}
                options={[{ id: null, title: t({ message: 'Automatic', context: 'language' }) }, ...LANGUAGES]}
                selectedId={languageId}
                onSelect={saveLanguage}
                style={styles.control}
            />
        </SettingsSection>
    );
}

const styles = StyleSheet.create({
    control: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
