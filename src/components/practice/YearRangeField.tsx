import { useTranslation } from 'react-i18next';

import type { QuestionFilter } from '../../domain/content/questionFilter';
import { Column, Row } from '../ui/Flex';
import { FormField } from '../ui/FormField';
import { SelectField } from '../ui/SelectField';

type Props = {
  /** In ascending order. */
  years: number[];
  filter: QuestionFilter;
  onChange: (changes: QuestionFilter) => void;
};

export function YearRangeField({ years, filter, onChange }: Props) {
  const { t } = useTranslation();
  const firstYear = years[0];
  const lastYear = years.at(-1);
  if (firstYear === undefined || lastYear === undefined) return null;
  const minYear = filter.minYear ?? firstYear;
  const maxYear = filter.maxYear ?? lastYear;

  function listChoices(labelKey: 'fromYear' | 'toYear', selectableYears: number[]) {
    return selectableYears
      .map((year) => ({ value: year, label: t(`practice.${labelKey}`, { year }) }))
      .reverse();
  }

  // A bound at either end is stored as open, so that it includes the years published later.
  function setRange(nextMinYear: number, nextMaxYear: number): void {
    onChange({
      minYear: nextMinYear === firstYear ? null : nextMinYear,
      maxYear: nextMaxYear === lastYear ? null : nextMaxYear,
    });
  }

  return (
    <FormField label={t('practice.year')}>
      <Row gap="md">
        <Column isExpanded>
          <SelectField
            label={t('practice.minYear')}
            isLabelHidden
            choices={listChoices(
              'fromYear',
              years.filter((year) => year <= maxYear),
            )}
            value={minYear}
            onChange={(year) => setRange(year, maxYear)}
          />
        </Column>
        <Column isExpanded>
          <SelectField
            label={t('practice.maxYear')}
            isLabelHidden
            choices={listChoices(
              'toYear',
              years.filter((year) => year >= minYear),
            )}
            value={maxYear}
            onChange={(year) => setRange(minYear, year)}
          />
        </Column>
      </Row>
    </FormField>
  );
}
