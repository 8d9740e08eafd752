import { useProfile } from '../hooks/account/useProfile';
import { useSyncOnAppStateChange } from '../hooks/sync/useSync';
import { AccountDeletionScreen } from '../screens/account/AccountDeletionScreen';
import { AppearanceScreen } from '../screens/account/AppearanceScreen';
import { ProfileEditScreen } from '../screens/account/ProfileEditScreen';
import { ProfileSetupScreen } from '../screens/account/ProfileSetupScreen';
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { GuideReaderScreen } from '../screens/guides/GuideReaderScreen';
import { LegalDocumentScreen } from '../screens/legal/LegalDocumentScreen';
import { SourcesScreen } from '../screens/legal/SourcesScreen';
import { MockBuilderScreen } from '../screens/mockExams/MockBuilderScreen';
import { MockResultsScreen } from '../screens/mockExams/MockResultsScreen';
import { MockReviewScreen } from '../screens/mockExams/MockReviewScreen';
import { MockRunnerScreen } from '../screens/mockExams/MockRunnerScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { SubscriptionScreen } from '../screens/premium/SubscriptionScreen';
import { FigureScreen } from '../screens/question/FigureScreen';
import { PlayerScreen } from '../screens/question/PlayerScreen';
import { ReportScreen } from '../screens/question/ReportScreen';
import { ErrorNotebookScreen } from '../screens/review/ErrorNotebookScreen';
import { ReviewQueueScreen } from '../screens/review/ReviewQueueScreen';
import { PracticeFiltersScreen } from '../screens/subjects/PracticeFiltersScreen';
import { QuestionSearchScreen } from '../screens/subjects/QuestionSearchScreen';
import { TopicsScreen } from '../screens/subjects/TopicsScreen';
import { Stack, StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

/** Screens that have a close button instead of a back button. */
const TASK_SCREEN_OPTIONS = { animation: 'fade_from_bottom' } as const;

export function SignedInNavigator() {
  const isOnboarded = useProfile().level !== null;
  useSyncOnAppStateChange();

  return (
    <StackContainer>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Topics" component={TopicsScreen} />
          <Stack.Screen name="QuestionSearch" component={QuestionSearchScreen} />
          <Stack.Screen name="Downloads" component={DownloadsScreen} />
          <Stack.Screen name="GuideReader" component={GuideReaderScreen} />
          <Stack.Screen name="Notes" component={NotesScreen} />
          <Stack.Screen name="ErrorNotebook" component={ErrorNotebookScreen} />
          <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
          <Stack.Screen name="MockBuilder" component={MockBuilderScreen} />
          <Stack.Screen name="MockReview" component={MockReviewScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Sources" component={SourcesScreen} />
          <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
          <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
          <Stack.Group screenOptions={TASK_SCREEN_OPTIONS}>
            <Stack.Screen name="PracticeFilters" component={PracticeFiltersScreen} />
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="Figure" component={FigureScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
            <Stack.Screen name="MockRunner" component={MockRunnerScreen} />
            <Stack.Screen name="MockResults" component={MockResultsScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
    </StackContainer>
  );
}
