import { useTranslation } from 'react-i18next';

import type { ExamBuilderState } from '../../hooks/mockExams/useExamBuilder';
import { ExamFilterFields } from '../practice/ExamFilterFields';
import { ErrorState } from '../ui/ErrorState';
import { MultiSelectField } from '../ui/MultiSelectField';
import { Notice } from '../ui/Notice';
import { QuestionCountField } from './QuestionCountField';
import { TimeLimitField } from './TimeLimitField';

export function BuilderFields({ builder }: { builder: ExamBuilderState }) {
  const { t } = useTranslation();
  const { control, subjectIds, indexQuery, pool } = builder;
  return (
    <>
      {builder.isOffline && (
        <Notice
          tone="warning"
          icon="offline"
          title={t('mockExams.builder.offlineTitle')}
          message={t('mockExams.builder.offlineMessage')}
        />
      )}
      <MultiSelectField
        label={t('mockExams.builder.subjects')}
        placeholder={t('mockExams.builder.subjectsPlaceholder')}
        choices={builder.availableSubjects.map(({ id, name }) => ({ value: id, label: name }))}
        values={subjectIds}
        onChange={builder.setSubjectIds}
      />
      {indexQuery.isError && (
        <ErrorState
          error={indexQuery.error}
          onRetry={indexQuery.refetch}
          offlineMessage={t('mockExams.builder.indexUnavailable')}
        />
      )}
      {pool?.hasUnavailableValues && (
        <Notice tone="neutral" icon="information" message={t('mockExams.builder.ignoredValues')} />
      )}
      {pool && (
        // An exam is not filtered by year, and an empty `years` hides that field.
        <ExamFilterFields
          options={{ ...pool.options, years: [] }}
          filter={pool.filter}
          onChange={builder.updateFilter}
        />
      )}
      <QuestionCountField control={control} />
      <TimeLimitField control={control} />
    </>
  );
}
