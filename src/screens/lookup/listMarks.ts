/** How an album that is already in a list is marked. */
export const LIST_MARKS = {
    collection: { icon: 'checkmark-circle', tone: 'success' },
    wishlist: { icon: 'heart', tone: 'accent' },
} as const;
