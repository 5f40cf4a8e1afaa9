import { createNavigationContainerRef } from '@react-navigation/native';

/** For code that navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef();
