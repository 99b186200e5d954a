import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { parseTableUrl, TABLE_LIMITS, TableCodeSchema } from '@table-tennis/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Banner, FONTS, FormTextField, IconButton, ScreenHeader, ScrollScreen, Sheet, Text } from '../../ui';
import { QrScanner } from '../camera/QrScanner';
import { TableProblemButtons } from './TableProblemButtons';
import { useOpenTable } from './useOpenTable';

const CODE_PLACEHOLDER = '––– –––';
const CodeFormSchema = v.object({ code: TableCodeSchema });

export function ScanTableScreen(): ReactNode {
  const { t } = useLingui();
  const tableOpener = useOpenTable();
  const { openTable, isPending, problem, clearProblem } = tableOpener;
  const [hasScannedForeignCode, setHasScannedForeignCode] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(CodeFormSchema),
    defaultValues: { code: '' },
  });
  const submitTypedCode = handleSubmit(({ code }) => openTable(code));
  const { codeLength } = TABLE_LIMITS;

  function handleScan(text: string): void {
    if (isPending || problem !== null) return;
    const code = parseTableUrl(text);
    setHasScannedForeignCode(code === null);
    if (code !== null) openTable(code);
  }

  const codeField = (
    <FormTextField
      control={control}
      name="code"
      label={t`Table code`}
      invalidMessage={t`A table code has ${codeLength} letters and digits.`}
      placeholder={CODE_PLACEHOLDER}
      style={styles.codeInput}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={() => void submitTypedCode()}
      trailing={
        <IconButton
          variant="accent"
          icon={ArrowRight}
          label={t`Open table`}
          isLoading={isPending}
          onPress={() => void submitTypedCode()}
        />
      }
    />
  );
  return (
    <ScrollScreen header={<ScreenHeader title={t`Scan table`} />} footer={codeField}>
      <QrScanner onScan={handleScan}>
        {hasScannedForeignCode ? (
          <Banner tone="warning" icon={TriangleAlert} message={t`That QR code doesn’t belong to a table.`} />
        ) : (
          <Banner tone="neutral" icon={QrCode} message={t`Scan the table’s QR code, or type its code.`} />
        )}
      </QrScanner>
      {problem !== null && (
        <Sheet title={problem.title} onClose={clearProblem}>
          <Text color="textMuted">{problem.message}</Text>
          <TableProblemButtons tableOpener={tableOpener} onTryAnotherCode={clearProblem} />
        </Sheet>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  codeInput: { minWidth: 0, fontFamily: FONTS.condensedBold, fontSize: 24, letterSpacing: 2 },
});
