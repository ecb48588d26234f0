import type { RefCallback } from 'react';
import type { View } from 'react-native';

/** A ref for a view in which the app handles sideways swipes. */
export const swipeArea: RefCallback<View> | undefined = undefined;
