import { useLingui } from '@lingui/react/macro';
import { sizes } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../runtime/contexts';
import { Text, Touchable } from '../../ui';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function OpenStreetMapCredit(): ReactNode {
  const { t } = useLingui();
  const { externalLinks } = useAdapters();
  return (
    <Touchable role="link" onPress={() => externalLinks.openUrl(COPYRIGHT_URL)} style={styles.link}>
      <Text variant="caption" color="textMuted" align="center" style={styles.text}>
        {t`Includes venue data © OpenStreetMap contributors`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
