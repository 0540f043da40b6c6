import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
    AlbumCover,
    AppText,
    Button,
    CoverUriContext,
    Dialog,
    OverlayProvider,
    Sheet,
    StarRating,
    TextField,
    Toast,
} from '../../src/components';
import { COLORS, ThemeProvider } from '../../src/theme';

const OverlayWrapper = ({ children }) => (
    <GestureHandlerRootView>
        <OverlayProvider>{children}</OverlayProvider>
    </GestureHandlerRootView>
);

const renderOverlay = (element) => render(element, { wrapper: OverlayWrapper });

afterEach(() => jest.useRealTimers());

describe('AlbumCover', () => {
    const ALBUM = { artist: 'Air', title: 'Moon Safari', coverUrl: 'https://covers.example/1.jpg' };

    const renderFailedCover = async () => {
        await render(<AlbumCover album={ALBUM} size={56} />);
        await fireEvent(screen.getByTestId('cover-image'), 'error', {
            nativeEvent: { error: '404' },
        });
    };

    it('shows the pattern when the context resolves no URI', async () => {
        await render(
            <CoverUriContext value={() => null}>
                <AlbumCover album={ALBUM} size={56} />
            </CoverUriContext>,
        );

        expect(screen.getByTestId('cover-pattern')).toBeOnTheScreen();
    });

    it('shows the pattern when the image fails to load', async () => {
        await renderFailedCover();

        expect(screen.getByTestId('cover-pattern')).toBeOnTheScreen();
    });

    it('loads the next image when a failed cell is recycled', async () => {
        await renderFailedCover();

        await screen.rerender(
            <AlbumCover album={{ ...ALBUM, coverUrl: 'https://covers.example/2.jpg' }} size={56} />,
        );

        expect(screen.getByTestId('cover-image')).toBeOnTheScreen();
    });
});

describe('controls', () => {
    it('ignores a press on a loading Button', async () => {
        const onPress = jest.fn();
        await render(<Button label="Save" isLoading onPress={onPress} />);

        await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

        expect(onPress).not.toHaveBeenCalled();
    });

    it.each([
        ['2 stars', 2],
        ['4 stars', null],
    ])('changes a StarRating of 4 on "%s" to %s', async (name, expectedRating) => {
        const onChange = jest.fn();
        await render(<StarRating value={4} onChange={onChange} />);

        await fireEvent.press(screen.getByRole('radio', { name }));

        expect(onChange).toHaveBeenCalledWith(expectedRating);
    });

    it('replaces the hint of a TextField with its error', async () => {
        await render(<TextField label="Year" hint="Optional" error="Enter a year." />);

        expect(screen.getByRole('alert')).toHaveTextContent('Enter a year.');
        expect(screen.queryByText('Optional')).toBeNull();
    });

    it('announces the error of a TextField', async () => {
        await render(<TextField label="Price" error="Enter a price." />);

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            'Enter a price.',
        );
    });
});

describe('overlays', () => {
    it('keeps the nested theme of a Sheet across the portal', async () => {
        await renderOverlay(
            <ThemeProvider appearance="light">
                <Sheet isOpen title="Sort" onClose={jest.fn()}>
                    <AppText>Content</AppText>
                </Sheet>
            </ThemeProvider>,
        );

        expect(screen.getByText('Content')).toHaveStyle({ color: COLORS.light.text });
    });

    it('keeps the content of a closing Sheet that has freezesOnClose', async () => {
        jest.useFakeTimers();
        const SortSheet = ({ isOpen, text }) => (
            <Sheet isOpen={isOpen} title="Sort" freezesOnClose onClose={jest.fn()}>
                <AppText>{text}</AppText>
            </Sheet>
        );
        await renderOverlay(<SortSheet isOpen text="A to Z" />);

        await screen.rerender(<SortSheet isOpen={false} text="Oldest first" />);

        expect(screen.getByText('A to Z', { includeHiddenElements: true })).toBeOnTheScreen();
    });

    it('exposes only the top overlay to screen readers', async () => {
        await renderOverlay(
            <>
                <Sheet isOpen title="Move" onClose={jest.fn()} />
                <Sheet isOpen title="Grade" onClose={jest.fn()} />
            </>,
        );

        expect(screen.getByRole('heading')).toHaveTextContent('Grade');
    });

    it('confines VoiceOver to an open Sheet', async () => {
        await renderOverlay(<Sheet isOpen title="Sort" onClose={jest.fn()} />);

        expect(screen.getByLabelText('Sort')).toHaveProp('accessibilityViewIsModal', true);
    });

    it('keeps the text typed in a Sheet when an earlier Toast closes', async () => {
        const LocationField = () => {
            const [text, setText] = useState('');
            return <TextField label="Location" value={text} onChangeText={setText} />;
        };
        const Overlays = ({ toast }) => (
            <>
                <Toast toast={toast} onDismiss={jest.fn()} />
                <Sheet isOpen title="Set Location" onClose={jest.fn()}>
                    <LocationField />
                </Sheet>
            </>
        );
        await renderOverlay(<Overlays toast={{ id: 1, message: 'Saved' }} />);
        await fireEvent.changeText(screen.getByLabelText('Location'), 'Shelf B');

        await screen.rerender(<Overlays toast={null} />);

        expect(screen.getByLabelText('Location')).toHaveDisplayValue('Shelf B');
    });

    it('gives the Android back button to the top overlay only', async () => {
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        const [onClose, onAnswer] = [jest.fn(), jest.fn()];
        await renderOverlay(
            <>
                <Sheet isOpen title="Sort" onClose={onClose} />
                <Dialog
                    request={{ title: 'Delete?', message: '', confirmLabel: 'Delete' }}
                    onAnswer={onAnswer}
                />
            </>,
        );

        const isHandled = addListener.mock.lastCall[1]();

        expect(isHandled).toBe(true);
        expect(onAnswer).toHaveBeenCalledWith(null);
        expect(onClose).not.toHaveBeenCalled();
    });

    it.each([
        [3_000, {}],
        [7_000, { tone: 'error' }],
        [7_000, { action: { label: 'Undo' } }],
    ])('dismisses a Toast after %d ms given %j', async (timeoutMs, fields) => {
        jest.useFakeTimers();
        const onDismiss = jest.fn();
        await renderOverlay(
            <Toast toast={{ id: 1, message: 'Saved', ...fields }} onDismiss={onDismiss} />,
        );

        await act(() => jest.advanceTimersByTime(timeoutMs - 1));
        expect(onDismiss).not.toHaveBeenCalled();
        await act(() => jest.advanceTimersByTime(1));
        expect(onDismiss).toHaveBeenCalledTimes(1);
    });
});
