import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type InferType } from 'yup';

import { MAX_REPORT_REASON_LENGTH } from '@certame/contract';

import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useIsOffline } from '../sync/useIsOffline';
import { useLeaveConfirmation } from '../useLeaveConfirmation';

export const REPORT_REASONS = [
  'wrongKey',
  'brokenContent',
  'outdated',
  'wrongTopic',
  'other',
] as const;

/** A report is one text: the reason's label, then the details. */
const MAX_REASON_LABEL_LENGTH = 100;
export const MAX_DETAILS_LENGTH = MAX_REPORT_REASON_LENGTH - MAX_REASON_LABEL_LENGTH;

const REPORT_FORM_SCHEMA = object({
  reason: string().oneOf(REPORT_REASONS).required(),
  details: string()
    .trim()
    .defined()
    .max(MAX_DETAILS_LENGTH)
    .when('reason', { is: 'other', then: (schema) => schema.required() }),
});

export function useReportForm(questionId: string) {
  const { t } = useTranslation();
  const { reports } = useUserData();
  const isOffline = useIsOffline();
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(REPORT_FORM_SCHEMA),
    defaultValues: { details: '' },
  });
  const { dialogProps, leaveScreen } = useLeaveConfirmation(Boolean(formState.dirtyFields.details));

  const submission = useMutation({
    mutationFn({ reason, details }: InferType<typeof REPORT_FORM_SCHEMA>) {
      const label = t(`reports.reasons.${reason}`);
      return reports.reportQuestion(questionId, details === '' ? label : `${label}: ${details}`);
    },
    onSuccess() {
      showToast(t(isOffline ? 'reports.queued' : 'reports.sent'));
      leaveScreen();
    },
  });
  const submitForm = handleSubmit((values) => submission.mutate(values));

  return {
    control,
    areDetailsOptional: useWatch({ control, name: 'reason' }) !== 'other',
    sendError: submission.error,
    isSending: submission.isPending,
    sendReport: () => void submitForm(),
    discardDialogProps: dialogProps,
  };
}
