import { memo, type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { useHaptics } from '../../hooks/useFeedback';
import { createThemedStyles, RADIUS, SPACING, TYPOGRAPHY } from '../../theme';

export const ALPHABET_INDEX_WIDTH = 32;

const ASCENDING_LETTERS = [...'#ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const DESCENDING_LETTERS = [...ASCENDING_LETTERS].reverse();
const MAX_HEIGHT = ASCENDING_LETTERS.length * 17;
const BUBBLE_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LettersProps {
    /** Draws one in `stride` letters. */
    stride: number;
}

const Letters = memo(function Letters({ stride }: LettersProps): ReactElement[] {
    const styles = useStyles();
    return ASCENDING_LETTERS.map((letter, index) => (
        <View key={letter} style={styles.slot}>
            {index % stride === 0 && (
                <AppText
                    variant="micro"
                    color="textMuted"
                    allowFontScaling={false}
                    selectable={false}
                    style={styles.letter}
                >
                    {letter}
                </AppText>
            )}
        </View>
    ));
});

interface AlphabetIndexProps {
    /** A hidden index stays mounted, because mounting its letters would delay the rows. */
    isVisible: boolean;
    isDescending: boolean;
    bottomInset: number;
    onSelect: (letter: string) => void;
}

/** A vertical slider over the letters. Where they do not all fit, only some are drawn. */
export const AlphabetIndex = ({
    isVisible,
    isDescending,
    bottomInset,
    onSelect,
}: AlphabetIndexProps): ReactElement => {
    const styles = useStyles();
    const haptics = useHaptics();
    const [height, setHeight] = useState(MAX_HEIGHT);
    const [selectedIndex, setSelectedIndex] = useState(0);
    const [isDragging, setIsDragging] = useState(false);
    // The letters mount in a second render, so that they do not delay the rows.
    const areLettersShown = useDeferredValue(true, false);
    const trackPageY = useRef(0);
    const letters = isDescending ? DESCENDING_LETTERS : ASCENDING_LETTERS;
    const letterHeight = Math.max(height / letters.length, 1);
    const stride = Math.ceil(TYPOGRAPHY.micro.lineHeight / letterHeight);

    const selectIndex = (index: number): void => {
        const letter = letters[index];
        if (letter) {
            setSelectedIndex(index);
            haptics.play('selection');
            onSelect(letter);
        }
    };

    const handleGrant = ({ nativeEvent }: GestureResponderEvent): void => {
        trackPageY.current = nativeEvent.pageY - nativeEvent.locationY;
        setIsDragging(true);
        selectIndex(Math.floor(nativeEvent.locationY / letterHeight));
    };

    // On Android, `locationY` of a move is relative to whichever view is under the finger.
    const handleMove = ({ nativeEvent }: GestureResponderEvent): void => {
        const index = Math.floor((nativeEvent.pageY - trackPageY.current) / letterHeight);
        if (index !== selectedIndex) {
            selectIndex(index);
        }
    };

    return (
        <View
            collapsable={false}
            aria-hidden={!isVisible}
            style={[styles.container, { bottom: bottomInset }]}
        >
            <View
                accessible
                // iOS does not map role="slider" to its adjustable trait.
                accessibilityRole="adjustable"
                aria-label="Jump to letter"
                aria-valuemin={0}
                aria-valuemax={letters.length - 1}
                aria-valuenow={selectedIndex}
                aria-valuetext={letters[selectedIndex]}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) =>
                    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
                }
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={handleGrant}
                onResponderMove={handleMove}
                onResponderRelease={() => setIsDragging(false)}
                onResponderTerminate={() => setIsDragging(false)}
                style={[styles.track, isDescending && styles.reversed, !isVisible && styles.hidden]}
            >
                {areLettersShown && <Letters stride={stride} />}
                {isDragging && (
                    <View
                        style={[
                            styles.bubble,
                            { top: (selectedIndex + 0.5) * letterHeight - BUBBLE_SIZE / 2 },
                        ]}
                    >
                        <AppText variant="title" color="onAccent" allowFontScaling={false}>
                            {letters[selectedIndex]}
                        </AppText>
                    </View>
                )}
            </View>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        container: {
            position: 'absolute',
            top: SPACING.sm,
            right: 0,
            justifyContent: 'center',
            pointerEvents: 'box-none',
        },
        hidden: { opacity: 0, pointerEvents: 'none' },
        track: {
            flex: 1,
            width: ALPHABET_INDEX_WIDTH,
            maxHeight: MAX_HEIGHT,
            pointerEvents: 'box-only',
        },
        reversed: { flexDirection: 'column-reverse' },
        slot: { flex: 1, alignItems: 'center', justifyContent: 'center', marginLeft: SPACING.xs },
        letter: { position: 'absolute', height: TYPOGRAPHY.micro.lineHeight, fontSize: 10 },
        bubble: {
            position: 'absolute',
            right: BUBBLE_SIZE,
            width: BUBBLE_SIZE,
            height: BUBBLE_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            backgroundColor: colors.accent,
        },
    }),
);
