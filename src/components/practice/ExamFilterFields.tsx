import { useTranslation } from 'react-i18next';

import type { FilterOptions, QuestionFilter } from '../../domain/content/questionFilter';
import { useCatalog } from '../../hooks/content/useCatalog';
import { MultiSelectField } from '../ui/MultiSelectField';
import { SelectField } from '../ui/SelectField';
import { YearRangeField } from './YearRangeField';

type Props = {
  options: FilterOptions;
  filter: QuestionFilter;
  onChange: (changes: QuestionFilter) => void;
};

/** Boards, years and level, limited to the values that the selected topics have. */
export function ExamFilterFields({ options, filter, onChange }: Props) {
  const { t } = useTranslation();
  const boards = useCatalog()?.boards.filter(({ id }) => options.boardIds.includes(id)) ?? [];
  const levelChoices = options.levels.map((level) => ({
    value: level,
    label: t(`common.levels.${level}`),
  }));
  return (
    <>
      <MultiSelectField
        label={t('practice.boards')}
        placeholder={t('practice.allBoards')}
        choices={boards.map(({ id, name }) => ({ value: id, label: name }))}
        values={filter.boardIds ?? []}
        onChange={(boardIds) => onChange({ boardIds })}
      />
      <YearRangeField years={options.years} filter={filter} onChange={onChange} />
      <SelectField
        label={t('practice.level')}
        choices={[{ value: null, label: t('practice.allLevels') }, ...levelChoices]}
        value={filter.level ?? null}
        onChange={(level) => onChange({ level })}
      />
    </>
  );
}
