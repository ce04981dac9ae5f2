import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as from a notification. It refers to the mounted flow. */
export const navigationRef = createNavigationContainerRef();
