import { useReminderSchedule } from '../hooks/account/useReminderSchedule';
import { useSignInState } from '../hooks/signIn/useSignIn';
import { UserDataContext } from '../store/appContext';
import { QueryProvider } from '../store/QueryProvider';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Each session has its own navigation state and query cache, so nothing outlives a sign-out. */
export function SessionNavigator() {
  const { userData } = useSignInState();
  useReminderSchedule();
  return (
    <QueryProvider key={userData?.userId}>
      <UserDataContext value={userData}>
        {userData ? <SignedInNavigator /> : <SignedOutNavigator />}
      </UserDataContext>
    </QueryProvider>
  );
}
