import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { radii, sizes } from '@table-tennis/theme';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../runtime/contexts';
import { Banner, Button, IconButton, Sheet } from '../../ui';
import { ResultImage } from './ResultImage';

const MAX_IMAGE_SIZE = 400;

export function ShareResultButton({ match, placement }: { match: Match; placement: 'header' | 'footer' }): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (match.status !== 'finished' || match.isReversed) return null;

  return (
    <>
      <IconButton
        label={t`Share result`}
        icon={Share}
        variant={placement === 'footer' ? 'outline' : 'muted'}
        style={placement === 'footer' && styles.footerButton}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ShareResultSheet match={match} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ShareResultSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { sharing } = useAdapters();
  const imageSize = Math.min(useWindowDimensions().width - 2 * sizes.screenMargin, MAX_IMAGE_SIZE);
  const imageRef = useRef<View>(null);
  const shareMutation = useMutation({ mutationFn: () => sharing.shareViewImage(imageRef) });

  return (
    <Sheet title={t`Share result`} onClose={onClose}>
      <View style={styles.preview}>
        <View ref={imageRef} collapsable={false}>
          <ResultImage match={match} size={imageSize} />
        </View>
      </View>
      {shareMutation.isError && <Banner tone="negative" message={t`Couldn’t share the picture. Try again.`} />}
      <Button
        icon={Share}
        label={t`Share picture`}
        isLoading={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footerButton: { width: sizes.buttonHeight, height: sizes.buttonHeight, borderRadius: radii.button },
  preview: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
});
