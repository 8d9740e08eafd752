import { SessionPlayer } from '../../components/player/SessionPlayer';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { usePracticeSession } from '../../hooks/player/usePracticeSession';
import type { ScreenProps } from '../../navigation/routes';

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const session = usePracticeSession(route.params.sessionId);
  // Redoing the wrong questions replaces the session just before `sessionId` changes.
  if (!session) return <Page header={<TopBar navigationIcon="close" />} />;
  return <SessionPlayer key={session.id} session={session} />;
}
