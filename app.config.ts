import type { ConfigContext } from 'expo/config';

/** Extends app.json with the server's address, without which a release cannot work. */
export default ({ config }: ConfigContext): ConfigContext['config'] => {
    const apiUrl = process.env.GATEFOLD_API_URL ?? '';
    if (!apiUrl.startsWith('https://')) {
        throw new Error(
            `A release build requires GATEFOLD_API_URL, the server's https:// address; got "${apiUrl}"`,
        );
    }
    return {
        ...config,
        // Not in app.json, because dev/ shares that file and has another project root.
        plugins: [
            ...(config.plugins ?? []),
            ['./plugins/withAndroidAccentColor.ts', { light: '#b4480a', dark: '#ffa53d' }],
            './plugins/withAndroidBackupRules.ts',
        ],
        extra: { apiUrl },
    };
};
