import { vars } from 'nativewind';
import { useColorScheme, type ViewStyle } from 'react-native';

export const useIsDark = () => useColorScheme() === 'dark';

/** Gives the colours behind class names their values. The result is the style of the root view. */
export const useColourVariables = (colours: Record<string, string>): ViewStyle | undefined => vars(colours);
