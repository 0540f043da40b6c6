import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { AlbumFields } from '../../types/album';
import type { AlbumFormValues } from '../../utils/albumForm';

export const useAlbumFormContext = (): UseFormReturn<AlbumFormValues, unknown, AlbumFields> =>
    useFormContext();
