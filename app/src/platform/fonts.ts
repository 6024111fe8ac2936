import { MarkaziText_600SemiBold } from '@expo-google-fonts/markazi-text/600SemiBold';
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

export const faces: Record<'regular' | 'medium' | 'strong' | 'display', TextStyle> = {
  regular: { fontFamily: 'ReadexPro_400Regular' },
  medium: { fontFamily: 'ReadexPro_500Medium' },
  strong: { fontFamily: 'ReadexPro_600SemiBold' },
  display: { fontFamily: 'MarkaziText_600SemiBold' },
};

export const loadFonts = () =>
  loadAsync({ ReadexPro_400Regular, ReadexPro_500Medium, ReadexPro_600SemiBold, MarkaziText_600SemiBold });
