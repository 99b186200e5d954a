import { useLingui } from '@lingui/react/macro';
import { sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { DisplayText, Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 15;

/** A screen that a link or a notification opened has no screen behind it, so it leads to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type ScreenHeaderProps = { title?: string; leading?: 'back' | 'close'; onLeave?: () => void; trailing?: ReactNode };

export function ScreenHeader({
  title,
  leading = 'back',
  onLeave = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.header}>
      <IconButton
        label={leading === 'back' ? t`Back` : t`Close`}
        icon={leading === 'back' ? ChevronLeft : X}
        onPress={onLeave}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" align="center" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({
  title,
  overline,
  trailing,
}: {
  title: string;
  overline?: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {overline !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <DisplayText role="heading" size={title.length > MAX_LARGE_TITLE_LENGTH ? 26 : 34} numberOfLines={2}>
          {title}
        </DisplayText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
