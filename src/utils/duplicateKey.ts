import type { AlbumFields } from '../types/album';
import { getNameKey } from './text';

/** Returns one key for all albums that have the same list, format, artist and title. */
export const getDuplicateKey = ({ list, format, artist, title }: AlbumFields): string =>
    [list, format, getNameKey(artist), getNameKey(title)].join('\0');
