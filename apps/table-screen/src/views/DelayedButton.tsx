import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useRuntime } from './runtimeHooks';

const ACTIVATION_DELAY_MS = 700;

/** A button that is disabled for a moment after it appears, so that the second tap of a double tap cannot hit it. */
export function DelayedButton({ disabled = false, ...props }: ComponentProps<'button'>): ReactNode {
  const { clock } = useRuntime();
  const [isActive, setIsActive] = useState(false);
  useEffect(() => clock.setTimer(() => setIsActive(true), ACTIVATION_DELAY_MS), [clock]);
  return <button type="button" {...props} disabled={disabled || !isActive} />;
}
