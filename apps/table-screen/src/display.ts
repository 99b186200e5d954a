// Safari before 16.4 has only the prefixed full-screen API.
declare global {
  interface Document {
    webkitFullscreenEnabled?: boolean;
  }
  interface Element {
    webkitRequestFullscreen?: () => void;
  }
}

const WAKE_LOCK_RETRY_INTERVAL_MS = 15_000;

/** The browser releases the wake lock when the page is hidden or the battery is low, and may grant it only after a tap. */
export function keepDisplayAwake(): void {
  if (!('wakeLock' in navigator)) return;
  let wakeLock: WakeLockSentinel | undefined;

  function requestWakeLock(): void {
    if (document.hidden || wakeLock?.released === false) return;
    navigator.wakeLock.request('screen').then((newWakeLock) => {
      wakeLock = newWakeLock;
    }, console.warn);
  }

  document.addEventListener('visibilitychange', requestWakeLock);
  document.addEventListener('click', requestWakeLock);
  setInterval(requestWakeLock, WAKE_LOCK_RETRY_INTERVAL_MS);
  requestWakeLock();
}

export function canEnterFullScreen(): boolean {
  return document.fullscreenEnabled || document.webkitFullscreenEnabled === true;
}

export function enterFullScreen(): void {
  if (document.fullscreenEnabled) document.documentElement.requestFullscreen().catch(console.warn);
  else document.documentElement.webkitRequestFullscreen?.();
}
