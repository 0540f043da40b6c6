/** Visits each state of the web pages, for both the screenshots and the accessibility checks. */
import { expect, type Page } from '@playwright/test';

import { buildDraft, buildDrafts, buildTrack } from '../../test/support/factories';
import { API_URL } from './addresses';
import {
    createListOwner,
    openInbox,
    openNewConversation,
    openSignedInPage,
    SAMPLE_COLLECTOR,
    sendReply,
    shareSampleList,
    submitSignIn,
} from './web';

type StateVisitor = (page: Page, inspectState: (name: string) => Promise<void>) => Promise<void>;

export const DESKTOP_VIEWPORT = { width: 1280, height: 844 };

const EDGE_CASE_ALBUMS = [
    buildDraft({
        artist: 'An Orchestra, Its Choir and Their Guests'.padEnd(200, ' and More Guests'),
        title: 'The Complete Sessions'.padEnd(200, ', with Rehearsals and Alternate Takes'),
        coverUrl: `${API_URL}/missing-cover.png`,
        tracks: [buildTrack(), buildTrack({ disc: 2, artist: 'The Choir', lengthSec: null })],
    }),
    buildDraft({ artist: 'Akiko 矢野顕子', title: 'ごはんができたよ', format: 'vinyl' }),
    ...buildDrafts(400),
];

const openSampleAlbum = async (page: Page) => {
    await page
        .getByRole('link', { name: /^Kind of Blue.*Vinyl/ })
        .first()
        .click();
    await page.waitForURL(/\/albums\//);
};

const visitViewer: StateVisitor = async (page, inspectState) => {
    const shareUrl = await shareSampleList();
    await page.goto(shareUrl);
    await inspectState('grid');
    await openSampleAlbum(page);
    await inspectState('album');
    await page.goto(`${shareUrl}?list=wishlist&view=rows`);
    await inspectState('rows');
    await page.locator('summary').click();
    await inspectState('sort');
    await page.goto(`${shareUrl}?view=print`);
    await inspectState('print');
};

const visitEdgeCases: StateVisitor = async (page, inspectState) => {
    const { shareUrl } = await createListOwner(EDGE_CASE_ALBUMS);
    const suffixesByState = {
        'long-title': '/albums/0',
        japanese: '/albums/1',
        'missing-album': '/albums/missing',
        empty: '?list=wishlist',
        'no-results': '?q=zzzz',
        'not-available': '0',
        grid: '',
    };
    for (const [name, suffix] of Object.entries(suffixesByState)) {
        await page.goto(shareUrl + suffix);
        await inspectState(name);
    }
    await page.goto(`${shareUrl}?page=4`);
    await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
    await inspectState('pagination');
};

const visitOwnerPages: StateVisitor = async (page, inspectState) => {
    await page.goto(API_URL);
    await inspectState('home');
    await page.goto(`${API_URL}/my`);
    await submitSignIn(page, { ...SAMPLE_COLLECTOR, password: 'wrong password' });
    await expect(page.getByRole('alert')).toBeVisible();
    await inspectState('sign-in');
    await openSignedInPage(page, '/my', SAMPLE_COLLECTOR);
    await inspectState('list');
    await openSampleAlbum(page);
    await inspectState('album');
    await page.goto(`${API_URL}/my/delete-account`);
    await inspectState('delete-account');
};

const visitInbox: StateVisitor = async (page, inspectState) => {
    await page.goto(`${API_URL}/inbox`);
    await inspectState('sign-in');
    await openInbox(page);
    await inspectState('list');
    await openNewConversation(page, 'My second phone doesn’t show the albums I added yesterday.');
    await sendReply(page, 'Three changes are waiting on your first phone. Tap Sync Now there.');
    await inspectState('thread');
    await page.goto(`${API_URL}/inbox?status=closed`);
    await inspectState('closed');
};

export const WEB_STATE_VISITORS = {
    viewer: visitViewer,
    'edge-cases': visitEdgeCases,
    owner: visitOwnerPages,
    inbox: visitInbox,
};
