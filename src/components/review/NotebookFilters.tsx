import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { NotebookFilter } from '../../domain/progress/errorNotebook';
import type { QuestionProgress } from '../../domain/progress/questionProgress';
import { useCatalog } from '../../hooks/content/useCatalog';
import type { Choice } from '../ui/choice';
import { Row } from '../ui/Flex';
import { SelectField } from '../ui/SelectField';

/** A dropdown's menu is as wide as its field, and a narrower one would break names mid-word. */
const MIN_FIELD_WIDTH = 172;

type FieldProps = {
  label: string;
  /** The label of the choice that clears the field. */
  clearLabel: string;
  choices: Choice<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
};

function FilterField({ label, clearLabel, choices, value, onChange }: FieldProps) {
  // Without a matching choice, an empty field shows `label`, which is short enough to fit.
  const clearChoices = value === null ? [] : [{ value: null, label: clearLabel }];
  return (
    <View style={styles.field}>
      <SelectField<string | null>
        label={label}
        isLabelHidden
        choices={[...clearChoices, ...choices]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

type Props = {
  entries: QuestionProgress[];
  filter: NotebookFilter;
  onChange: (filter: NotebookFilter) => void;
};

export function NotebookFilters({ entries, filter, onChange }: Props) {
  const { t } = useTranslation();
  const catalog = useCatalog();

  /** Lists the catalog `items` that have entries, and the selected one even if it has none left. */
  function listChoices(field: keyof NotebookFilter, items: { id: string; name: string }[] = []) {
    const entryIds = new Set(entries.map((entry) => entry[field]));
    return items
      .filter(({ id }) => entryIds.has(id) || id === filter[field])
      .map(({ id, name }) => ({ value: id, label: name }));
  }

  return (
    <Row gap="md" isWrapping>
      <FilterField
        label={t('notebook.subject')}
        clearLabel={t('notebook.allSubjects')}
        choices={listChoices('subjectId', catalog?.subjects)}
        value={filter.subjectId}
        onChange={(subjectId) => onChange({ ...filter, subjectId })}
      />
      <FilterField
        label={t('notebook.board')}
        clearLabel={t('notebook.allBoards')}
        choices={listChoices('boardId', catalog?.boards)}
        value={filter.boardId}
        onChange={(boardId) => onChange({ ...filter, boardId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
});
