import type { UserContext } from '../../runtime/userRuntime';
import { showToast } from '../../ui';
import type { DeviceRegistry } from '../devices/deviceRegistry';
import type { ScoreAnnouncer } from '../speech/scoreAnnouncer';
import { getNoticeContent } from './buttonNotices';
import { startButtonService, type ButtonService } from './buttonService';
import type { ButtonNotice } from './pairedButtonEvents';

/** Runs the button service, and presents its notices as toasts and, during a match, as speech. */
export function startButtonServiceWithNotices(
  context: UserContext,
  deviceRegistry: DeviceRegistry,
  scoreAnnouncer: ScoreAnnouncer,
): ButtonService {
  const { adapters, locale, matchStore } = context;
  let unseenNotice: ButtonNotice | null = null;

  function showNotice(notice: ButtonNotice): void {
    const { i18n } = locale.getState();
    const { title, message, tone, icon } = getNoticeContent(notice);
    showToast({ title: i18n._(title), message: i18n._(message), tone, icon });
  }

  function handleNotice(notice: ButtonNotice): void {
    const { title, message, tone } = getNoticeContent(notice);
    if (matchStore.getCurrentMatch()?.hasEnded === false) scoreAnnouncer.speakPhrases([title, message]);

    const isUncountedPress = tone === 'negative';
    if (adapters.appState.getState().isInForeground) showNotice(notice);
    else if (isUncountedPress) unseenNotice = notice;
  }

  const stopObservingAppState = adapters.appState.subscribe(({ isInForeground }) => {
    if (!isInForeground || unseenNotice === null) return;
    showNotice(unseenNotice);
    unseenNotice = null;
  });
  const service = startButtonService({ ...context, deviceRegistry, onNotice: handleNotice });

  return {
    ...service,
    stop() {
      stopObservingAppState();
      service.stop();
    },
  };
}
