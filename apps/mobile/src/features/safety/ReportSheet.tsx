import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Sheet } from '../../ui';
import { ReportForm, type ReportFormProps } from './ReportForm';
import { REPORT_TITLES } from './reportTexts';

export function ReportSheet(props: ReportFormProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t(REPORT_TITLES[props.subject])} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}
