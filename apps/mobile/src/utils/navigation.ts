import { router } from 'expo-router';

import { paths } from '@/config/paths';

/** A screen opened by a link may have nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(paths.map));

/** From a screen above the tabs, navigating would stack a second set of them. */
export const goToTab = (path: string): void =>
  router.canDismiss() ? router.dismissTo(path) : router.navigate(path);
