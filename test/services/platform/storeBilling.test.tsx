/** Runs expo-iap's own JavaScript on a stand-in for its native module. */
import { Platform } from 'react-native';

import { createStoreBilling } from '../../../src/services/platform/storeBilling';

const mockListeners = new Set<{ eventName: string; listener: (payload: unknown) => void }>();
const mockNativeModule = {
    initConnection: jest.fn(),
    fetchProducts: jest.fn(),
    requestPurchase: jest.fn(),
    getAvailableItems: jest.fn(),
    syncIOS: jest.fn(),
    finishTransaction: jest.fn(),
    acknowledgePurchaseAndroid: jest.fn(),
    addListener(eventName: string, listener: (payload: unknown) => void) {
        const entry = { eventName, listener };
        mockListeners.add(entry);
        return { remove: () => mockListeners.delete(entry) };
    },
};

jest.mock('expo-modules-core', () => {
    const actual = jest.requireActual('expo-modules-core');
    return {
        ...actual,
        requireNativeModule: (name: string) =>
            name === 'ExpoIap' ? mockNativeModule : actual.requireNativeModule(name),
    };
});

const emitEvent = (name: 'purchase-updated' | 'purchase-error', payload: unknown) =>
    [...mockListeners].forEach(
        ({ eventName, listener }) => eventName === name && listener(payload),
    );

const answerRequest = (...event: Parameters<typeof emitEvent>) =>
    mockNativeModule.requestPurchase.mockImplementation(async () => emitEvent(...event));

let transactionCount = 0;

const buildPurchase = (changes = {}) => {
    transactionCount += 1;
    return {
        id: `transaction-${transactionCount}`,
        transactionId: `transaction-${transactionCount}`,
        productId: 'unlimited_albums',
        purchaseState: 'purchased',
        transactionDate: 1,
        quantity: 1,
        isAutoRenewing: false,
        ...(Platform.OS === 'ios'
            ? { store: 'apple', purchaseToken: 'header.payload.signature' }
            : {
                  store: 'google',
                  purchaseToken: 'token',
                  dataAndroid: '{ "a": 1 }',
                  signatureAndroid: 'c2ln',
              }),
        ...changes,
    };
};

const selectPlatform = (platform: 'ios' | 'android') =>
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', platform);
    });

beforeEach(() => {
    jest.resetAllMocks();
    jest.spyOn(console, 'warn').mockImplementation();
    mockListeners.clear();
    mockNativeModule.initConnection.mockResolvedValue(true);
    mockNativeModule.syncIOS.mockResolvedValue(true);
    mockNativeModule.getAvailableItems.mockResolvedValue([]);
});

describe.each([
    ['ios', { store: 'apple', receipt: 'header.payload.signature' }, 'finishTransaction'],
    [
        'android',
        { store: 'google', receipt: '{ "a": 1 }', signature: 'c2ln' },
        'acknowledgePurchaseAndroid',
    ],
] as const)('on %s', (platform, expectedReceipt, finishMethod) => {
    selectPlatform(platform);

    it("returns the store's formatted price", async () => {
        mockNativeModule.fetchProducts.mockResolvedValue([
            { id: 'unlimited_albums', platform, displayPrice: '9,99 €' },
        ]);

        expect(await createStoreBilling().getPrice()).toBe('9,99 €');
    });

    it('rejects when the store does not know the product', async () => {
        mockNativeModule.fetchProducts.mockResolvedValue([]);

        await expect(createStoreBilling().getPrice()).rejects.toThrow('unlimited_albums');
    });

    it('connects again after a failed connection', async () => {
        const billing = createStoreBilling();
        mockNativeModule.initConnection.mockResolvedValueOnce(false);

        expect(await billing.findPurchase()).toEqual({ status: 'failed' });
        expect(await billing.findPurchase()).toEqual({ status: 'notOwned' });
    });

    it('returns the receipt of a purchase event and removes its listeners', async () => {
        const purchase = buildPurchase();
        answerRequest('purchase-updated', purchase);

        expect(await createStoreBilling().buy()).toEqual({
            status: 'purchased',
            receipt: { ...expectedReceipt, transactionId: purchase.id },
        });
        expect(mockListeners.size).toBe(0);
    });

    it('finishes a transaction only when asked, and once', async () => {
        const billing = createStoreBilling();
        const purchase = buildPurchase();
        answerRequest('purchase-updated', purchase);
        mockNativeModule.getAvailableItems.mockResolvedValue([purchase]);
        await billing.buy();
        expect(mockNativeModule[finishMethod]).not.toHaveBeenCalled();

        await billing.finishPurchase(purchase.id);
        await billing.findPurchase();
        await billing.finishPurchase(purchase.id);

        expect(mockNativeModule[finishMethod]).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['user-cancelled', 'cancelled'],
        ['deferred-payment', 'pending'],
        ['network-error', 'failed'],
    ])('maps the error event %s to %s', async (code, status) => {
        answerRequest('purchase-error', { code, message: code });

        expect(await createStoreBilling().buy()).toEqual({ status });
    });

    it('maps a rejected request that emits no event', async () => {
        mockNativeModule.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

        expect(await createStoreBilling().buy()).toEqual({ status: 'cancelled' });
    });

    it('returns the existing purchase when the product is already owned', async () => {
        answerRequest('purchase-error', { code: 'already-owned' });
        mockNativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);

        expect(await createStoreBilling().buy()).toMatchObject({ receipt: expectedReceipt });
    });

    it('restores the unlock', async () => {
        mockNativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);

        expect(await createStoreBilling().restore()).toMatchObject({ receipt: expectedReceipt });
    });

    it('restores no other product', async () => {
        mockNativeModule.getAvailableItems.mockResolvedValue([buildPurchase({ productId: 'tip' })]);

        expect(await createStoreBilling().restore()).toEqual({ status: 'notOwned' });
    });

    it('reports a purchase to subscribers only once it is paid', () => {
        const listener = jest.fn();
        createStoreBilling().subscribe(listener);

        emitEvent('purchase-updated', buildPurchase({ purchaseState: 'pending' }));
        emitEvent('purchase-updated', buildPurchase());

        expect(listener.mock.calls).toMatchObject([[expectedReceipt]]);
    });
});

describe('on ios only', () => {
    selectPlatform('ios');

    it('accepts a repeated purchase, which emits no event', async () => {
        mockNativeModule.requestPurchase.mockResolvedValue(buildPurchase());

        expect(await createStoreBilling().buy()).toMatchObject({ status: 'purchased' });
    });

    it('ignores a revoked purchase', async () => {
        mockNativeModule.getAvailableItems.mockResolvedValue([
            buildPurchase({ revocationDateIOS: 2 }),
        ]);

        expect(await createStoreBilling().findPurchase()).toEqual({ status: 'notOwned' });
    });

    it('asks for the App Store sign-in on restore only', async () => {
        const billing = createStoreBilling();

        await billing.findPurchase();
        expect(mockNativeModule.syncIOS).not.toHaveBeenCalled();

        await billing.restore();
        expect(mockNativeModule.syncIOS).toHaveBeenCalled();
    });
});

describe('on android only', () => {
    selectPlatform('android');

    it('returns no receipt for a purchase that awaits payment', async () => {
        answerRequest('purchase-updated', buildPurchase({ purchaseState: 'pending' }));

        expect(await createStoreBilling().buy()).toEqual({ status: 'pending' });
    });

    it.each([
        [false, [['token']]],
        [true, []],
    ])(
        'acknowledges a purchase found at launch unless acknowledged (%s)',
        async (isAcknowledgedAndroid, expectedCalls) => {
            const billing = createStoreBilling();
            const purchase = buildPurchase({ isAcknowledgedAndroid });
            mockNativeModule.getAvailableItems.mockResolvedValue([purchase]);

            await billing.findPurchase();
            await billing.finishPurchase(purchase.id);

            expect(mockNativeModule.acknowledgePurchaseAndroid.mock.calls).toEqual(expectedCalls);
        },
    );
});
