import './Notice.css';
import type { PropsWithChildren, ReactNode } from 'react';
import { getFittedStyle } from './fitText';

const FITTING_LABEL_LENGTH = 24;

/** A bar with a message, and the buttons or the countdown in `children`. */
export function Notice({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <div className="notice">
      <p role="status" style={getFittedStyle(label, FITTING_LABEL_LENGTH)}>
        {label}
      </p>
      {children}
    </div>
  );
}
