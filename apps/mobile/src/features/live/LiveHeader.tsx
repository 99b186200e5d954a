import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { radii } from '@table-tennis/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Radio from 'lucide-react-native/icons/radio';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge, Button, IconButton, navigateBack, Row, Text, useWindowClass } from '../../ui';
import { DeviceIcons } from './DeviceIcons';
import { useScorerDescription } from './useScorerDescription';

const MIN_WIDTH_FOR_SCORER_AND_CHILDREN = 840;

type LiveHeaderProps = PropsWithChildren<{ view: MatchView; onUndo: () => void; onOpenMenu: () => void }>;

/** `children` fill the middle of the header in landscape. */
export function LiveHeader({ view, onUndo, onOpenMenu, children }: LiveHeaderProps): ReactNode {
  const { t } = useLingui();
  const { isNarrow } = useWindowClass();
  const { width } = useWindowDimensions();
  const undoProps = {
    variant: 'muted',
    icon: Undo2,
    label: t`Undo`,
    isDisabled: view.state.rallies.length === 0,
    onPress: onUndo,
  } as const;
  const hasChildren = Children.toArray(children).length > 0;

  return (
    <Row gap={8} style={{ minHeight: 60, paddingHorizontal: 4 }}>
      <IconButton label={t`Minimise the match`} icon={ChevronDown} onPress={navigateBack} />
      {view.isScoringDevice ? (
        <>
          {children}
          <DeviceIcons match={view.match} />
          {!hasChildren && <View style={{ flex: 1 }} />}
          {isNarrow ? (
            <IconButton {...undoProps} style={{ width: 64 }} />
          ) : (
            <Button {...undoProps} isCompact style={{ flexShrink: 1, borderRadius: radii.pill }} />
          )}
          <IconButton label={t`Match options`} icon={Ellipsis} onPress={onOpenMenu} />
        </>
      ) : (
        <>
          {(!hasChildren || width >= MIN_WIDTH_FOR_SCORER_AND_CHILDREN) && <ScorerStatus view={view} />}
          {children}
        </>
      )}
    </Row>
  );
}

function ScorerStatus({ view: { match, state } }: { view: MatchView }): ReactNode {
  const { t } = useLingui();
  const scorerDescription = useScorerDescription(match);
  return (
    <>
      <Badge tone="positive" icon={Radio} label={t({ message: 'Live', comment: 'The match is in progress' })} />
      <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3} style={{ flex: 1 }}>
        {state.winningSide === null ? scorerDescription : t`Waiting for the result to be confirmed`}
      </Text>
    </>
  );
}
