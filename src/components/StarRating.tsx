import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../theme';
import { formatCount } from '../utils/labels';
import { MAX_RATING } from '../utils/limits';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

interface StarRatingProps {
    value: number | null;
    /** Makes the stars an input. Pressing the current rating clears it. */
    onChange?: (rating: number | null) => void;
}

export const StarRating = ({ value, onChange }: StarRatingProps): ReactElement => {
    const getIconName = (rating: number): IconName =>
        rating <= (value ?? 0) ? 'star' : 'star-outline';

    if (!onChange) {
        const label = value === null ? 'Not rated' : `Rated ${value} out of ${MAX_RATING}`;
        return (
            <View accessible role="img" aria-label={label} style={styles.display}>
                {RATINGS.map((rating) => (
                    <Icon key={rating} name={getIconName(rating)} color="accent" />
                ))}
            </View>
        );
    }
    return (
        <View role="radiogroup" aria-label="Rating" style={styles.input}>
            {RATINGS.map((rating) => (
                <AppPressable
                    key={rating}
                    role="radio"
                    aria-label={formatCount(rating, 'star')}
                    aria-checked={rating === value}
                    onPress={() => onChange(rating === value ? null : rating)}
                    style={styles.star}
                >
                    <Icon name={getIconName(rating)} size={28} color="accent" />
                </AppPressable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    display: { flexDirection: 'row', gap: 2 },
    input: { flexDirection: 'row' },
    star: {
        width: SIZES.touchTarget,
        height: SIZES.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
