import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SESSION_SIZES } from '../../domain/content/practiceFilters';
import type { PracticeFilterForm } from '../../hooks/practice/usePracticeFilters';
import { GAP } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { ErrorState } from '../ui/ErrorState';
import { FormField } from '../ui/FormField';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { ToggleRow } from '../ui/ToggleRow';
import { ExamFilterFields } from './ExamFilterFields';

const SESSION_SIZE_CHOICES = SESSION_SIZES.map((size) => ({ value: size, label: String(size) }));

/** The fields below the topics, which depend on the index of the selected topics. */
export function PracticeFilterFields({ form }: { form: PracticeFilterForm }) {
  const { t } = useTranslation();
  const { matches, failedQuery, updateFilters } = form;

  if (failedQuery) {
    return (
      <ErrorState
        error={failedQuery.error}
        onRetry={failedQuery.refetch}
        offlineMessage={t('practice.notDownloaded')}
      />
    );
  }
  if (!matches && !form.isIndexDeferred) return <LoadingState />;

  return (
    <>
      {matches?.hasUnavailableValues && (
        <Notice tone="neutral" icon="information" message={t('practice.ignoredValues')} />
      )}
      {matches ? (
        <ExamFilterFields
          options={matches.options}
          filter={matches.filter}
          onChange={updateFilters}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="filter"
          title={t('practice.dataSaver.title')}
          message={t('practice.dataSaver.message', { total: form.matchCount })}
        >
          <Button
            label={t('practice.dataSaver.action')}
            variant="outlined"
            size="small"
            onPress={form.requestIndex}
          />
        </Notice>
      )}
      <FormField label={t('practice.sessionSize')}>
        <ChoiceChips
          label={t('practice.sessionSize')}
          choices={SESSION_SIZE_CHOICES}
          value={form.filters.questionCount}
          onChange={(questionCount) => updateFilters({ questionCount })}
        />
      </FormField>
      {matches && (
        <Card style={styles.toggleCard}>
          <ToggleRow
            label={t('practice.unansweredOnly')}
            isOn={matches.filter.isUnansweredOnly ?? false}
            onChange={(isUnansweredOnly) => updateFilters({ isUnansweredOnly })}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggleCard: { paddingVertical: GAP.xs },
});
