import { BarlowCondensed_500Medium } from '@expo-google-fonts/barlow-condensed/500Medium';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const FONT_FILES = { BarlowCondensed_500Medium, BarlowCondensed_700Bold, Inter_400Regular, Inter_600SemiBold };

export const FONTS = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  condensed: 'BarlowCondensed_500Medium',
  condensedBold: 'BarlowCondensed_700Bold',
} satisfies Record<string, keyof typeof FONT_FILES>;
