import { router } from 'expo-router';

import { paths } from '@/config/paths';

/** A screen opened by a link may have nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(paths.map));
