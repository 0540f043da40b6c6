import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components';
import type { Album, AlbumDraft } from '../../types/album';
import { findDuplicate, getOwnership } from '../../utils/ownership';
import {
    describeCopy,
    describeDuplicate,
    describeMatch,
    DUPLICATE_TITLES,
    getOtherCopiesTitle,
    LISTED_TITLES,
} from '../../utils/ownershipLabels';

const MAX_OTHER_COPY_COUNT = 3;

interface OwnershipBannersProps {
    draft: AlbumDraft;
    matches: Album[];
}

/** One banner for each stored album that the user should know about before adding `draft`. */
export const OwnershipBanners = ({ draft, matches }: OwnershipBannersProps): ReactElement => {
    const navigation = useNavigation();
    const duplicate = findDuplicate(draft, matches);
    const { ownedCopy, otherCopies, wish } = getOwnership(
        draft,
        matches.filter((album) => album !== duplicate),
    );

    const openAlbum = ({ id }: Album): void => navigation.navigate('AlbumDetail', { albumId: id });

    return (
        <>
            {duplicate && (
                <Banner
                    tone="accent"
                    title={DUPLICATE_TITLES[duplicate.list]}
                    message={describeDuplicate(duplicate, draft)}
                    onPress={() => openAlbum(duplicate)}
                />
            )}
            {ownedCopy && (
                <Banner
                    tone="success"
                    title={LISTED_TITLES.collection}
                    message={describeCopy(ownedCopy)}
                    onPress={() => openAlbum(ownedCopy)}
                />
            )}
            {wish && (
                <Banner
                    tone="accent"
                    icon="heart"
                    title={LISTED_TITLES.wishlist}
                    message={describeMatch(wish, draft)}
                    onPress={() => openAlbum(wish)}
                />
            )}
            {otherCopies.slice(0, MAX_OTHER_COPY_COUNT).map((album) => (
                <Banner
                    key={album.id}
                    icon="disc-outline"
                    title={getOtherCopiesTitle(draft.format, [album])}
                    message={describeMatch(album, draft)}
                    onPress={() => openAlbum(album)}
                />
            ))}
        </>
    );
};
