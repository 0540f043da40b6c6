import type { ReactElement } from 'react';

import type { ColorRole } from '../../theme';
import { type Figure, FigureTiles } from '../shared/FigureTiles';

const buildFigure = (count: number, caption: string, color: ColorRole = 'text'): Figure => ({
    value: count.toLocaleString(),
    caption,
    color: count > 0 ? color : 'textMuted',
});

interface ImportCountsProps {
    newCount: number;
    presentCount: number;
    skippedCount: number;
}

export const ImportCounts = ({
    newCount,
    presentCount,
    skippedCount,
}: ImportCountsProps): ReactElement => (
    <FigureTiles
        figures={[
            buildFigure(newCount, 'new', 'accent'),
            buildFigure(presentCount, 'already here'),
            buildFigure(skippedCount, 'skipped'),
        ]}
    />
);
