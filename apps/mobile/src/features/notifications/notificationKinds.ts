import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { NotificationKind } from '@table-tennis/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { IconSource } from '../../ui';

type KindDetails = { name: MessageDescriptor; description: MessageDescriptor; icon: IconSource };

export const KIND_DETAILS: Record<NotificationKind, KindDetails> = {
  message: { name: msg`Chat messages`, description: msg`When someone writes to you`, icon: MessageCircle },
  proposal: { name: msg`Match proposals`, description: msg`When someone suggests a time`, icon: CalendarClock },
  challenge: { name: msg`Challenges`, description: msg`When a player challenges you`, icon: Swords },
  result: { name: msg`Match results`, description: msg`When someone records a result for you`, icon: Trophy },
  joinRequest: { name: msg`Club requests`, description: msg`When a player wants to join your club`, icon: UserPlus },
};
