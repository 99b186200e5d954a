import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconSource, Tone } from '../../ui';
import type { ButtonNotice } from './pairedButtonEvents';

type NoticeContent = { title: MessageDescriptor; message: MessageDescriptor; tone: Tone; icon: IconSource };

export function getNoticeContent({ type, buttonName }: ButtonNotice): NoticeContent {
  const failure = { title: msg`Press not counted`, tone: 'negative', icon: TriangleAlert } as const;
  switch (type) {
    case 'disconnected':
      return {
        title: msg`${buttonName} disconnected`,
        message: msg`Presses don’t count until it reconnects.`,
        tone: 'warning',
        icon: BluetoothOff,
      };
    case 'reconnected':
      return {
        title: msg`${buttonName} reconnected`,
        message: msg`Presses count again.`,
        tone: 'positive',
        icon: BluetoothConnected,
      };
    case 'lowBattery':
      return {
        title: msg`${buttonName}: battery low`,
        message: msg`Replace the battery soon.`,
        tone: 'warning',
        icon: BatteryLow,
      };
    case 'noMatch':
    case 'matchEnded':
      return {
        title: msg`No match in progress`,
        message: msg`Start a match to score with the button.`,
        tone: 'primary',
        icon: CircleDot,
      };
    case 'matchComplete':
      return { ...failure, message: msg`The match is over. Confirm its result before you play on.` };
    case 'ambiguous':
      return { ...failure, message: msg`Check the score and press again` };
    case 'notScoringDevice':
      return { ...failure, message: msg`Another device is keeping score.` };
    case 'tooManyEvents':
      return { ...failure, message: msg`This match can’t take more entries` };
    case 'storageError':
      return { ...failure, message: msg`Free some storage space and try again.` };
  }
}
