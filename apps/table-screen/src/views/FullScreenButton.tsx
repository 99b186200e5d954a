import type { ReactNode } from 'react';
import { canEnterFullScreen, enterFullScreen } from '../display';
import { useTexts } from '../texts/TextsProvider';

/** Browsers enter full screen only after a tap. The style sheet hides the button from then on. */
export function FullScreenButton(): ReactNode {
  const texts = useTexts();
  if (!canEnterFullScreen()) return null;
  return (
    <button type="button" className="full-screen-button" aria-label={texts.fullScreen} onClick={enterFullScreen}>
      <svg viewBox="0 0 24 24" aria-hidden>
        <path d="M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5" />
      </svg>
    </button>
  );
}
