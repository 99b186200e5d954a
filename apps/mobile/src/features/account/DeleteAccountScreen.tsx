import { useLingui } from '@lingui/react/macro';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { Banner, Button, CardList, IconTile, ListRow, ScreenHeader, ScrollScreen, Text } from '../../ui';
import { useBillingStatusQuery } from '../billing/billingQueries';
import { ManageSubscriptionButton } from '../billing/ManageSubscriptionButton';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportDataRow } from './ExportDataRow';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useLingui();
  const subscription = useBillingStatusQuery().data?.subscription;
  const { club, tier } = useCurrentUserQuery().data ?? {};
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const billingNotice = t`Deleting your account doesn’t cancel a subscription. The store keeps billing you until you cancel it there.`;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t`Delete account`} />}
      footer={<Button variant="destructive" label={t`Delete my account`} onPress={() => setIsSheetOpen(true)} />}
    >
      {tier !== 'free' && <Banner tone="warning" icon={CreditCard} message={billingNotice} />}
      {subscription && <ManageSubscriptionButton subscription={subscription} />}
      <CardList>
        <ListRow
          leading={<IconTile source={UserX} color="negative" />}
          title={t`Deleted right away`}
          subtitle={t`Your email address, profile, location, rating, statistics and place in the rankings.`}
        />
        <ListRow
          leading={<IconTile source={MessageCircle} />}
          title={t`Kept for other players`}
          subtitle={t`Your matches with them and your messages to them, with “Deleted user” instead of your name.`}
        />
        {club && (
          <ListRow
            leading={<IconTile source={Shield} />}
            title={club.name}
            subtitle={t`If you’re the only admin, the longest-standing member takes over. A club without members is deleted.`}
          />
        )}
      </CardList>
      <CardList>
        <ExportDataRow />
      </CardList>
      {/* On the free tier, the store may still hold a paused or unconfirmed subscription. */}
      {tier === 'free' && (
        <Text variant="caption" color="textMuted" align="center">
          {billingNotice}
        </Text>
      )}
      {isSheetOpen && <DeleteAccountSheet onClose={() => setIsSheetOpen(false)} />}
    </ScrollScreen>
  );
}
