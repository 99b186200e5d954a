import { useLingui } from '@lingui/react/macro';
import type { PairedScreen, PairingTarget } from '@table-tennis/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, CardList, Icon, ListRow } from '../../ui';
import { ConfirmedActionRow } from '../clubs/ConfirmedActionRow';
import { PairingSheet } from './PairingSheet';
import { getScreenStatus } from './screenStatus';

/** The status of a table's or the hall's screen, with pairing and unpairing. */
export function ScreenCard({ target, screen }: { target: PairingTarget; screen: PairedScreen | null }): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  const [isPairing, setIsPairing] = useState(false);
  const status = getScreenStatus(screen);

  function describeUnpairing(): string {
    if (target.tableId === null) return t`It stops showing scores until you pair it again.`;
    return t`It stops showing scores until you pair it again. Points that it hasn’t sent yet are lost.`;
  }

  function getStatusHint(): string | undefined {
    if (screen === null) return t`Any tablet or TV with a browser will do.`;
    return screen.isConnected ? undefined : t`Check its power and Wi-Fi. It reconnects by itself.`;
  }

  return (
    <>
      <CardList>
        <ListRow
          leading={<Icon source={status.icon} color={status.color} />}
          title={t(status.label)}
          subtitle={getStatusHint()}
        />
        {screen !== null && (
          <ListRow
            icon={KeyRound}
            title={t`Show pairing code`}
            subtitle={t`Pairs another screen instead of this one`}
            hasChevron={false}
            onPress={() => setIsPairing(true)}
          />
        )}
        {screen !== null && (
          <ConfirmedActionRow
            icon={Unlink}
            isDestructive
            label={t`Unpair screen`}
            question={t`Unpair the screen?`}
            consequence={describeUnpairing()}
            sendRequest={() => api.screens.unpair({ screenId: screen.id })}
          />
        )}
      </CardList>
      {screen === null && <Button icon={KeyRound} label={t`Show pairing code`} onPress={() => setIsPairing(true)} />}
      {isPairing && <PairingSheet target={target} screen={screen} onClose={() => setIsPairing(false)} />}
    </>
  );
}
