import { hashText } from './text';

export const isWebUrl = (url: string | null): url is string =>
    url !== null && /^https?:\/\//i.test(url);

/** `key` may come from another client, so characters that could form a path are dropped. */
export const getCustomCoverFileName = (key: string): string =>
    `custom-${key.replace(/[^\w-]/g, '')}.jpg`;

/** Two 32-bit hashes make a collision among 100,000 covers negligible. */
export const getProviderCoverFileName = (coverUrl: string): string =>
    `provider-${hashText(coverUrl)}-${hashText([...coverUrl].reverse().join(''))}.jpg`;
