import './poster.css';
import './PairingView.css';
import { getErrorCode } from '@table-tennis/client';
import { PAIRING_CODE_LENGTH, PairingCodeSchema } from '@table-tennis/contract';
import { useActionState, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import type { Texts } from '../texts/en';
import { useTexts } from '../texts/TextsProvider';
import { FullScreenButton } from './FullScreenButton';

type PairingViewProps = { wasUnpaired: boolean; onPair: (pairingCode: string) => Promise<void> };

function getPairingErrorMessage(texts: Texts, error: unknown): string {
  const code = getErrorCode(error);
  if (code === 'INVALID_CODE') return texts.invalidCode;
  return code === 'TOO_MANY_REQUESTS' ? texts.tooManyAttempts : texts.unreachable;
}

export function PairingView({ wasUnpaired, onPair }: PairingViewProps): ReactNode {
  const texts = useTexts();
  const [typedCode, setTypedCode] = useState('');
  const [errorMessage, submitCode, isPairing] = useActionState(pairWithTypedCode, null);

  /** Resolves with the error message, or null. */
  async function pairWithTypedCode(): Promise<string | null> {
    const pairingCode = v.safeParse(PairingCodeSchema, typedCode);
    if (!pairingCode.success) return texts.incompleteCode(PAIRING_CODE_LENGTH);
    try {
      await onPair(pairingCode.output);
      return null;
    } catch (error) {
      return getPairingErrorMessage(texts, error);
    }
  }

  return (
    <main className="poster pairing">
      <div className="poster-text">
        <header>
          <p className="overline">{texts.tableScreen}</p>
          <h1>{wasUnpaired ? texts.unpairedTitle : texts.pairTitle}</h1>
        </header>
        <ol className="pairing-steps">
          {Object.values(texts.pairingSteps).map((step) => (
            <li key={step}>{step}</li>
          ))}
        </ol>
      </div>
      <form className="poster-card" action={submitCode}>
        <label className="overline" htmlFor="pairing-code">
          {texts.pairingCode}
        </label>
        <input
          id="pairing-code"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="go"
          aria-invalid={errorMessage !== null}
          value={typedCode}
          onChange={(event) => setTypedCode(event.target.value)}
        />
        {errorMessage !== null && <p role="alert">{errorMessage}</p>}
        <button type="submit" className="button accent" disabled={isPairing}>
          {texts.pair}
        </button>
      </form>
      <FullScreenButton />
    </main>
  );
}
