import { useMemo } from 'react';

import { getAppVersion } from '../services/platform/appInfo';

export const useAppVersion = (): string => useMemo(() => getAppVersion(), []);
