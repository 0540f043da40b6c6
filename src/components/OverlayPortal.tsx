import { Portal } from '@gorhom/portal';
import { Fragment, type ReactElement, type ReactNode, useId } from 'react';

/**
 * Renders `children` above the screens. The portal host renders its nodes as an array without
 * keys, so an unkeyed node would remount and lose its state when an earlier one is removed.
 */
export const OverlayPortal = ({ children }: { children: ReactNode }): ReactElement => (
    <Portal>
        <Fragment key={useId()}>{children}</Fragment>
    </Portal>
);
