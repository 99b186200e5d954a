export type CancelTimer = () => void;

export type Clock = {
  getNowMs: () => number;
  setTimer: (callback: () => void, delayMs: number) => CancelTimer;
};

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
