import { memo, type ReactNode } from 'react';

interface RenderBoundaryProps {
    isFrozen: boolean;
    children: ReactNode;
}

/** Ignores new `children` while `isFrozen`, and keeps showing the previous ones. */
export const RenderBoundary = memo(
    function RenderBoundary({ children }: RenderBoundaryProps): ReactNode {
        return children;
    },
    (_previousProps, nextProps) => nextProps.isFrozen,
);
