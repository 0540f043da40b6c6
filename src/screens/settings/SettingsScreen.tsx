import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    AppText,
    Disc,
    ListRow,
    type Option,
    RowGroup,
    Screen,
    ScreenBody,
    ScreenHeader,
    SectionLabel,
    SegmentedControl,
} from '../../components';
import { useAppVersion } from '../../hooks/useAppVersion';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { SPACING } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import type { Appearance } from '../../types/settings';
import { DefaultsSection } from './DefaultsSection';
import { PersonalFieldsSection } from './PersonalFieldsSection';
import { UnlockRow } from './UnlockRow';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

export const SettingsScreen = ({ navigation }: RootScreenProps<'Settings'>): ReactElement => {
    const appearance = useSettingsStore((state) => state.appearance);
    const updateSettings = useSettingsStore((state) => state.updateSettings);
    const appVersion = useAppVersion();
    return (
        <Screen>
            <ScreenHeader title="Settings" />
            <ScreenBody>
                <DefaultsSection />
                <SectionLabel title="Appearance" />
                <SegmentedControl
                    label="Appearance"
                    options={APPEARANCE_OPTIONS}
                    value={appearance}
                    onChange={(value) => updateSettings({ appearance: value })}
                />
                <PersonalFieldsSection />
                <SectionLabel title="Your data" />
                <RowGroup>
                    <ListRow
                        icon="download-outline"
                        title="Import"
                        onPress={() => navigation.navigate('Import')}
                    />
                    <ListRow
                        icon="share-outline"
                        title="Export"
                        onPress={() => navigation.navigate('Export')}
                    />
                    <ListRow
                        icon="trash-outline"
                        title="Recently Deleted"
                        onPress={() => navigation.navigate('RecentlyDeleted')}
                    />
                </RowGroup>
                <SectionLabel title="Album limit" />
                <RowGroup>
                    <UnlockRow />
                </RowGroup>
                <View style={styles.footer}>
                    <Disc format="vinyl" size={36} />
                    <AppText variant="caption" color="textMuted" selectable>
                        Gatefold {appVersion}
                    </AppText>
                </View>
            </ScreenBody>
        </Screen>
    );
};

const styles = StyleSheet.create({
    footer: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
});
