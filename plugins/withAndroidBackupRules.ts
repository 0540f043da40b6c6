import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const RULES_DIRECTORY = 'plugins/androidBackupRules';

const withRuleReferences: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
            'android:fullBackupContent': '@xml/full_backup_content',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
        return modConfig;
    });

const withRuleFiles: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { projectRoot, platformProjectRoot } = modConfig.modRequest;
            await cp(
                path.join(projectRoot, RULES_DIRECTORY),
                path.join(platformProjectRoot, 'app/src/main/res/xml'),
                { recursive: true },
            );
            return modConfig;
        },
    ]);

/** Replaces the backup rules of expo-secure-store, which omit the database and the covers. */
const withAndroidBackupRules: ConfigPlugin = (config) => withRuleFiles(withRuleReferences(config));

export default withAndroidBackupRules;
