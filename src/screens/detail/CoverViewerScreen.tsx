import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import {
    AlbumCover,
    AppText,
    CoverBackdrop,
    LightStatusBar,
    Screen,
    ScreenHeader,
    useBottomInset,
} from '../../components';
import { useAlbum } from '../../hooks/useAlbumQuery';
import { SPACING, SPRING_CONFIG, ThemeProvider } from '../../theme';
import type { CoverSource } from '../../types/album';
import type { RootScreenProps } from '../../types/navigation';
import { AlbumUnavailable } from './AlbumUnavailable';

/** Magnifies the point between the fingers during a pinch, and springs back after it. */
const ZoomableCover = ({ album, size }: { album: CoverSource; size: number }): ReactElement => {
    const scale = useSharedValue(1);
    const origin = useSharedValue<[number, number, number]>([0, 0, 0]);
    const pinchGesture = usePinchGesture({
        onUpdate: (event) => {
            scale.set(Math.max(1, event.scale));
            origin.set([event.focalX, event.focalY, 0]);
        },
        onDeactivate: () => scale.set(withSpring(1, SPRING_CONFIG)),
    });
    const zoomStyle = useAnimatedStyle(() => ({
        transformOrigin: origin.get(),
        transform: [{ scale: scale.get() }],
    }));

    return (
        <GestureDetector gesture={pinchGesture}>
            <View accessible role="img" aria-label={`Cover of ${album.title}`}>
                <Animated.View style={zoomStyle}>
                    <AlbumCover album={album} size={size} radius={0} contentFit="contain" />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

export const CoverViewerScreen = ({ route }: RootScreenProps<'CoverViewer'>): ReactElement => {
    const albumQuery = useAlbum(route.params.albumId);
    const { width, height } = useWindowDimensions();
    const paddingBottom = useBottomInset();
    const album = albumQuery.data;
    if (!album) {
        return <AlbumUnavailable query={albumQuery} />;
    }
    return (
        <ThemeProvider appearance="dark">
            <LightStatusBar />
            <Screen backdrop={<CoverBackdrop album={album} />}>
                <ScreenHeader leading="close" actions={null} />
                <View style={styles.stage}>
                    <ZoomableCover album={album} size={Math.min(width, height * 0.65)} />
                </View>
                <View style={[styles.caption, { paddingBottom }]}>
                    <AppText variant="subheading" isCentered numberOfLines={2}>
                        {album.title}
                    </AppText>
                    <AppText color="textMuted" isCentered numberOfLines={1}>
                        {album.artist}
                    </AppText>
                </View>
            </Screen>
        </ThemeProvider>
    );
};

const styles = StyleSheet.create({
    stage: { flex: 1, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
    caption: { padding: SPACING.screen },
});
