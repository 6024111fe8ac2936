import { vars } from 'nativewind';
import type { ViewStyle } from 'react-native';

/** Gives the colours behind class names their values. The result is the style of the root view. */
export const useColourVariables = (colours: Record<string, string>): ViewStyle | undefined => vars(colours);
