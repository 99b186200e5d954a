import { useLingui } from '@lingui/react/macro';
import { radii, sizes } from '@table-tennis/theme';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAdapters } from '../../runtime/contexts';
import { Button, MessageCard, useColors } from '../../ui';
import { useCameraPermission } from './useCameraPermission';

/** A code must be out of view for this long before it is reported again. */
const RESCAN_GAP_MS = 2_000;
const CORNER_MARKS_PATH =
  'M2 26V14A12 12 0 0 1 14 2h12M74 2h12a12 12 0 0 1 12 12v12M98 74v12a12 12 0 0 1-12 12H74M26 98H14A12 12 0 0 1 2 86V74';

/** A viewfinder that fills its parent and has `children` at its bottom edge, or a card that explains why there is none. */
export function QrScanner({ onScan, children }: PropsWithChildren<{ onScan: (text: string) => void }>): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { camera, clock, externalLinks, haptics } = useAdapters();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const detectedAtMsByText = useRef(new Map<string, number>());

  function handleDetection(text: string): void {
    const previousDetectedAtMs = detectedAtMsByText.current.get(text) ?? -Infinity;
    const detectedAtMs = clock.getNowMs();
    detectedAtMsByText.current.set(text, detectedAtMs);
    if (detectedAtMs - previousDetectedAtMs < RESCAN_GAP_MS) return;
    haptics.playFeedback('selection');
    onScan(text);
  }

  if (permission === 'denied') {
    return (
      <MessageCard
        icon={CameraOff}
        title={t`Camera access is off`}
        message={t`To scan QR codes, allow the camera in your phone’s settings.`}
      >
        <Button
          variant="outline"
          isCompact
          icon={Settings}
          label={t`Open settings`}
          onPress={externalLinks.openSystemSettings}
        />
      </MessageCard>
    );
  }
  if (hasFailed) {
    return (
      <MessageCard
        icon={CameraOff}
        iconColor="negative"
        title={t`The camera didn’t start`}
        message={t`Close other apps that use the camera and try again.`}
      >
        <Button variant="outline" isCompact icon={RefreshCw} label={t`Try again`} onPress={() => setHasFailed(false)} />
      </MessageCard>
    );
  }
  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.hero }]}>
      {permission === 'granted' && isFocused && (
        <camera.QrCameraView onDetect={handleDetection} onError={() => setHasFailed(true)} />
      )}
      <View accessible role="img" aria-label={t`Camera viewfinder`} style={styles.cornerMarks}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path d={CORNER_MARKS_PATH} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    gap: sizes.cardGap,
    padding: sizes.cardGap,
    borderRadius: radii.scoreHalf,
    overflow: 'hidden',
  },
  cornerMarks: { flexGrow: 1, width: '68%', minHeight: 140, alignSelf: 'center' },
});
