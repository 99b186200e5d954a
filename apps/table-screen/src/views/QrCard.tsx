import { formatTypedCode, type ScreenTable } from '@table-tennis/contract';
import { lightColors } from '@table-tennis/theme';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';

export function QrCard({ table, caption }: { table: ScreenTable; caption?: string }): ReactNode {
  const texts = useTexts();
  return (
    <div className="poster-card qr-card">
      {caption !== undefined && <p className="qr-caption">{caption}</p>}
      <QRCodeSVG value={table.url} level="M" fgColor={lightColors.hero} role="img" aria-label={texts.qrCode} />
      <p className="table-code">{formatTypedCode(table.code)}</p>
    </div>
  );
}
