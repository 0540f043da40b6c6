import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

import type { LinkService } from '../../types/services';

export const createLinkService = (): LinkService => ({
    copyLink: async (url) => Clipboard.setString(url),
    async shareLink(url) {
        // Android ignores the `url` option, so the link is the message on both platforms.
        await Share.share({ message: url });
    },
});
