import type { UserContext } from '../../runtime/userRuntime';
import { startBackgroundScoring, type BackgroundScoring } from '../background/backgroundScoring';
import { startPurchaseSync, type PurchaseSync } from '../billing/purchaseSync';
import type { ButtonService } from '../buttons/buttonService';
import { startButtonServiceWithNotices } from '../buttons/serviceWithNotices';
import { startChatService, type ChatService } from '../chat/chatService';
import { startDeviceRegistry, type DeviceRegistry } from '../devices/deviceRegistry';
import { startScoreAnnouncer, type ScoreAnnouncer } from '../speech/scoreAnnouncer';
import { startWatchRelay, type WatchRelay } from '../watch/watchRelay';

/** The parts of features that run outside React for as long as a user is signed in. */
export type FeatureServices = {
  backgroundScoring: BackgroundScoring;
  purchaseSync: PurchaseSync;
  buttonService: ButtonService;
  chatService: ChatService;
  deviceRegistry: DeviceRegistry;
  scoreAnnouncer: ScoreAnnouncer;
  watchRelay: WatchRelay;
};

/** Runs before the first screen renders, so a service must not send a request while it starts. */
export function startFeatureServices(context: UserContext): FeatureServices {
  const deviceRegistry = startDeviceRegistry(context);
  const scoreAnnouncer = startScoreAnnouncer(context);
  return {
    backgroundScoring: startBackgroundScoring(context, deviceRegistry),
    purchaseSync: startPurchaseSync(context),
    buttonService: startButtonServiceWithNotices(context, deviceRegistry, scoreAnnouncer),
    chatService: startChatService(context),
    deviceRegistry,
    scoreAnnouncer,
    watchRelay: startWatchRelay(context, deviceRegistry),
  };
}
