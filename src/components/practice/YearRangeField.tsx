import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { QuestionFilter } from '../../domain/content/questionFilter';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/tokens';
import { Column, Row } from '../ui/Flex';
import { FormField } from '../ui/FormField';
import { SelectField } from '../ui/SelectField';

const MIN_FIELD_WIDTH = 136;

type Props = {
  /** In ascending order. */
  years: number[];
  filter: QuestionFilter;
  onChange: (changes: QuestionFilter) => void;
};

export function YearRangeField({ years, filter, onChange }: Props) {
  const { t } = useTranslation();
  // With large text the fields stack, rather than cut off the year.
  const minWidth =
    MIN_FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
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
      <Row gap="md" isWrapping>
        <Column isExpanded style={{ minWidth }}>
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
        <Column isExpanded style={{ minWidth }}>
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
