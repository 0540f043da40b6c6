import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/** Colors Android's date picker and text selection, which default to teal. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
    for (const [withColors, value] of [
        [withAndroidColors, colors.light],
        [withAndroidColorsNight, colors.dark],
    ] as const) {
        config = withColors(config, (modConfig) => ({
            ...modConfig,
            modResults: Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
        }));
    }
    return withAndroidStyles(config, (modConfig) => ({
        ...modConfig,
        modResults: Styles.assignStylesValue(modConfig.modResults, {
            add: true,
            parent: Styles.getAppThemeGroup(),
            name: COLOR_NAME,
            value: `@color/${COLOR_NAME}`,
        }),
    }));
};

export default withAndroidAccentColor;
