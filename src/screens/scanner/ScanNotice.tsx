import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName, useAnnouncement } from '../../components';
import type { BatchRead } from '../../hooks/add/useBatchScan';
import { createThemedStyles, RADIUS, SPACING, type ColorRole } from '../../theme';
import { formatBarcode } from '../../utils/barcode';
import { joinDetails } from '../../utils/labels';
import { formatCopyDetails, LISTED_TITLES } from '../../utils/ownershipLabels';
import { LIST_MARKS } from '../lookup/listMarks';

interface Notice {
    icon: IconName;
    tone: ColorRole;
    title: string;
    details: string;
}

const buildNotice = ({ barcode, wasAlreadyQueued, listedAlbum: album }: BatchRead): Notice =>
    album
        ? {
              ...LIST_MARKS[album.list],
              title: LISTED_TITLES[album.list],
              details: formatCopyDetails(album) || album.title,
          }
        : {
              icon: wasAlreadyQueued ? 'layers-outline' : 'barcode-outline',
              tone: 'text',
              title: wasAlreadyQueued ? 'Already scanned' : 'Scanned',
              details: formatBarcode(barcode),
          };

export const ScanNotice = ({ read }: { read: BatchRead }): ReactElement => {
    const styles = useStyles();
    const notice = buildNotice(read);
    useAnnouncement(joinDetails([notice.title, notice.details]));

    return (
        <View role="status" style={styles.notice}>
            <Icon name={notice.icon} size={22} color={notice.tone} />
            <View style={styles.text}>
                <AppText variant="rowTitle" color={notice.tone}>
                    {notice.title}
                </AppText>
                <AppText variant="secondary" numberOfLines={1}>
                    {notice.details}
                </AppText>
            </View>
        </View>
    );
};

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        notice: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            paddingLeft: SPACING.lg,
            paddingRight: SPACING.xl,
            paddingVertical: 7,
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        text: { flexShrink: 1 },
    }),
);
