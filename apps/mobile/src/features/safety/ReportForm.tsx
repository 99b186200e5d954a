import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { REPORT_DETAILS_MAX_LENGTH, ReportFieldsSchema, type ReportSubject } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Button, CardList, FieldError, RadioRow, showToast, Text, TextField } from '../../ui';
import { useDraft } from '../chat/useDraft';
import { useErrorMessage } from '../common/errorMessages';
import { REPORT_REASON_NAMES, REPORT_REASONS_BY_SUBJECT } from './reportTexts';

export type ReportFormProps = { subject: ReportSubject; subjectId: string; onClose: () => void };

/** The body of a sheet. It calls `onClose` once the report is sent. */
export function ReportForm({ subject, subjectId, onClose }: ReportFormProps): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  // A tap outside the sheet closes it without asking.
  const [draft, setDraft] = useDraft(`report.${subjectId}`);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(ReportFieldsSchema),
    defaultValues: { details: draft },
  });
  const {
    field: { value: selectedReason, onChange: selectReason },
    fieldState: reasonState,
  } = useController({ control, name: 'reason' });
  const {
    field: { onChange: setDetails },
    fieldState: detailsState,
  } = useController({ control, name: 'details' });
  const report = useMutation(
    queries.reports.create.mutationOptions({
      onSuccess() {
        setDraft('');
        onClose();
        showToast({ tone: 'positive', icon: ShieldCheck, title: t`Report sent`, message: t`Thanks for telling us.` });
      },
    }),
  );
  const submitReport = handleSubmit((fields) => report.mutate({ subject, subjectId, ...fields }));
  const maxLength = REPORT_DETAILS_MAX_LENGTH;

  return (
    <>
      <View role="radiogroup" aria-label={t`Reason`}>
        <CardList>
          {REPORT_REASONS_BY_SUBJECT[subject].map((reason) => (
            <RadioRow
              key={reason}
              title={t(REPORT_REASON_NAMES[reason])}
              isSelected={reason === selectedReason}
              onSelect={() => selectReason(reason)}
            />
          ))}
        </CardList>
      </View>
      <FieldError message={reasonState.invalid ? t`Choose a reason.` : undefined} />
      <TextField
        value={draft}
        onChangeText={(text) => {
          setDraft(text);
          setDetails(text);
        }}
        label={t`What happened? (optional)`}
        errorMessage={detailsState.invalid ? t`Use up to ${maxLength} characters.` : undefined}
        multiline
        style={{ minHeight: 76, maxHeight: 140 }}
      />
      {report.isError && <Banner tone="negative" message={getErrorMessage(report.error)} />}
      <Button label={t`Send report`} isLoading={report.isPending} onPress={() => void submitReport()} />
      <Text variant="caption" color="textMuted" align="center">
        {t`Only our moderators see your report.`}
      </Text>
    </>
  );
}
