import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { SIDES, type ScoringInput, type Side } from '@table-tennis/scoring';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, CardList, Confirmation, ListRow, Sheet, Text } from '../../ui';
import { getShortSideName } from '../matches/matchPlayers';
import { SpokenScoreRow } from '../speech/SpokenScoreRow';
import { ServeCorrection } from './ServeCorrection';
import type { ScoringActions } from './useScoringActions';
import { useTapThroughGuard } from './useTapThroughGuard';

type Step = 'menu' | 'serve' | 'retire' | 'abandon';
type MatchMenuProps = { view: MatchView; actions: ScoringActions; onClose: () => void };

export function MatchMenuSheet({ view, actions, onClose }: MatchMenuProps): ReactNode {
  const { t, i18n } = useLingui();
  const [step, setStep] = useState<Step>('menu');
  const { startGuard, isGuardActive } = useTapThroughGuard();
  const titles = {
    menu: t`Match options`,
    serve: t`Correct the serve`,
    retire: t`Who retires?`,
    abandon: t`Abandon the match?`,
  };

  function retireSide(retiringSide: Side): void {
    if (!isGuardActive()) actions.endMatch({ outcome: 'retired', retiringSide });
  }

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <View onTouchEnd={startGuard}>
          <MenuOptions view={view} actions={actions} onClose={onClose} onSelectStep={setStep} />
        </View>
      )}
      {step === 'serve' && (
        <>
          <ServeCorrection view={view} actions={actions} />
          <Button label={t`Done`} onPress={onClose} />
        </>
      )}
      {step === 'retire' && (
        <>
          <Text color="textMuted">
            {view.match.rated ? t`The retiring side loses, and ratings change.` : t`The retiring side loses.`}
          </Text>
          {SIDES.map((side) => {
            const name = getShortSideName(i18n, view.match, side);
            return (
              <Button
                key={side}
                variant="destructive"
                label={t`Retirement by ${name}`}
                onPress={() => retireSide(side)}
              />
            );
          })}
          <Button variant="outline" label={t`Keep playing`} onPress={onClose} />
        </>
      )}
      {step === 'abandon' && (
        <Confirmation
          message={t`Nobody wins and no rating changes. The score so far stays in everyone’s history.`}
          confirmLabel={t`Abandon match`}
          cancelLabel={t`Keep playing`}
          onConfirm={() => actions.endMatch({ outcome: 'abandoned' })}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

function MenuOptions({
  view: { match, state },
  actions,
  onClose,
  onSelectStep,
}: MatchMenuProps & { onSelectStep: (step: Step) => void }): ReactNode {
  const { t, i18n } = useLingui();
  const isInProgress = state.winningSide === null;

  function recordAndClose(input: ScoringInput): void {
    actions.recordInput(input);
    onClose();
  }

  return (
    <CardList>
      {isInProgress &&
        SIDES.map((side) => {
          const name = getShortSideName(i18n, match, side);
          const title = t`Time-out: ${name}`;
          return state.usedTimeOutSides.includes(side) ? (
            <ListRow
              key={side}
              icon={Timer}
              color="textMuted"
              title={title}
              value={t({ message: 'Used', comment: 'The time-out has been taken' })}
            />
          ) : (
            <ListRow
              key={side}
              icon={Timer}
              title={title}
              hasChevron={false}
              onPress={() => recordAndClose({ type: 'timeOutCall', side })}
            />
          );
        })}
      <ListRow icon={RefreshCcw} title={t`Correct the serve`} onPress={() => onSelectStep('serve')} />
      <ListRow
        icon={ArrowLeftRight}
        title={t`Swap ends`}
        subtitle={t`In landscape and on the table screen`}
        hasChevron={false}
        onPress={() => recordAndClose({ type: 'endsSwap' })}
      />
      <SpokenScoreRow />
      {isInProgress && (
        <ListRow
          icon={Flag}
          title={t({ message: 'Retire', comment: 'Give up the match, which counts as a loss' })}
          onPress={() => onSelectStep('retire')}
        />
      )}
      {isInProgress && (
        <ListRow icon={CircleX} color="negative" title={t`Abandon match`} onPress={() => onSelectStep('abandon')} />
      )}
    </CardList>
  );
}
