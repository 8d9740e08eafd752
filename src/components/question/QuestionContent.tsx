import type { ReactNode } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Question } from '@certame/contract';

import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';

type Props = {
  query: UseQueryResult<Question | null>;
  children: (question: Question) => ReactNode;
};

/** Shows the loading, offline, error or removed state until the question is available. */
export function QuestionContent({ query, children }: Props) {
  const { t } = useTranslation();
  return (
    <QueryContent query={query} offlineMessage={t('question.offline')}>
      {(question) =>
        question ? (
          children(question)
        ) : (
          <EmptyState
            icon="annulled"
            tone="neutral"
            title={t('question.removedTitle')}
            message={t('question.removedMessage')}
          />
        )
      }
    </QueryContent>
  );
}
