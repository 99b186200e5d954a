import { useLingui } from '@lingui/react/macro';
import type { RatingOutcome } from '@table-tennis/contract';
import Monitor from 'lucide-react-native/icons/monitor';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, IconButton, ListRow, SwitchRow } from '../../ui';
import { formatSignedNumber } from '../common/useFormat';
import { getChosenLineup, type MatchForm } from './matchForm';

type MatchOptionsCardProps = {
  form: MatchForm;
  outcomes: RatingOutcome[];
  onChange: (changes: Partial<MatchForm>) => void;
};

export function MatchOptionsCard({ form, outcomes, onChange }: MatchOptionsCardProps): ReactNode {
  const { t } = useLingui();
  const { userId } = useUserRuntime();
  const { sideA, sideB } = getChosenLineup(form);
  const hasGuest = [...sideA, ...sideB].some((player) => player.userId === null);

  function describeRatingAtStake(): string {
    if (hasGuest) return t`Matches with guests are unrated.`;
    if (!form.rated) return t`Ratings stay as they are`;
    const ownOutcome = outcomes.find((outcome) => outcome.userId === userId);
    if (ownOutcome === undefined) return t`The result changes the players’ ratings`;
    const gain = formatSignedNumber(ownOutcome.ratingAfterWin - ownOutcome.rating);
    const loss = formatSignedNumber(ownOutcome.ratingAfterLoss - ownOutcome.rating);
    return t`Win ${gain} · Lose ${loss}`;
  }

  return (
    <CardList>
      <SwitchRow
        icon={TrendingUp}
        title={t`Rated match`}
        subtitle={describeRatingAtStake()}
        isOn={form.rated && !hasGuest}
        isDisabled={hasGuest}
        onChange={(rated) => onChange({ rated })}
      />
      {form.table !== null && (
        <ListRow
          icon={Monitor}
          title={form.table.label}
          subtitle={form.table.clubName}
          trailing={
            <IconButton label={t`Play without this table`} icon={X} onPress={() => onChange({ table: null })} />
          }
        />
      )}
    </CardList>
  );
}
