import { useLingui } from '@lingui/react/macro';
import { radii } from '@table-tennis/theme';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, DisplayText, IconTile, ListRow, useColors } from '../../ui';
import type { ProtocolName } from './buttonProtocols';

const TILE_SIZE = 44;

/** Without `protocol`, it lists the gestures of both kinds of button. */
export function GestureGuide({ protocol }: { protocol?: ProtocolName }): ReactNode {
  const { t } = useLingui();
  const undoGestures = {
    uart: t`Hold for a second`,
    iTag: t`Press three times`,
    any: t`Hold, or press an iTag three times`,
  };
  return (
    <CardList>
      <ListRow
        leading={<PressCountTile label="1×" />}
        title={t`Point for the button’s side`}
        subtitle={t`Press once`}
      />
      <ListRow
        leading={<PressCountTile label="2×" />}
        title={t`Point for the other side`}
        subtitle={t`Press twice quickly`}
      />
      <ListRow
        leading={<IconTile source={Undo2} size={TILE_SIZE} />}
        title={t`Undo the last point`}
        subtitle={undoGestures[protocol ?? 'any']}
      />
      {protocol === 'uart' && (
        <ListRow
          leading={<IconTile source={CircleCheck} size={TILE_SIZE} color="positive" />}
          title={t`Green light: counted`}
          subtitle={t`Red: not counted. Blue: check the score.`}
        />
      )}
      {protocol === 'iTag' && (
        <ListRow
          leading={<IconTile source={BellRing} size={TILE_SIZE} color="warning" />}
          title={t`Short alarm: not counted`}
          subtitle={t`Check the score and press again`}
        />
      )}
    </CardList>
  );
}

function PressCountTile({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}>
      <DisplayText size={22} color="primary">
        {label}
      </DisplayText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
});
