import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { SPACING } from '../../theme';
import type { Annotation } from './albumViewProps';

interface AnnotationsProps {
    annotations: Annotation[];
}

export const Annotations = ({ annotations }: AnnotationsProps): ReactElement[] =>
    annotations.map(({ icon, text }, index) => (
        <View key={index} style={styles.line}>
            <Icon name={icon} size={12} color="accent" />
            <AppText variant="caption" color="accent" numberOfLines={1} style={styles.text}>
                {text}
            </AppText>
        </View>
    ));

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    text: { flex: 1 },
});
