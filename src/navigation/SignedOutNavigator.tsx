import { useSignInState } from '../hooks/signIn/useSignIn';
import { LegalDocumentScreen } from '../screens/legal/LegalDocumentScreen';
import { CodeEntryScreen } from '../screens/signIn/CodeEntryScreen';
import { EmailEntryScreen } from '../screens/signIn/EmailEntryScreen';
import { IntroductionScreen } from '../screens/signIn/IntroductionScreen';
import { Stack, StackContainer } from './StackContainer';

/** Restores the code screen when the process ended while the user was in the mail app. */
const PENDING_CODE_STATE = {
  routes: [{ name: 'Introduction' }, { name: 'EmailEntry' }, { name: 'CodeEntry' }],
};

export function SignedOutNavigator() {
  const { pendingCode } = useSignInState();
  return (
    <StackContainer initialState={pendingCode ? PENDING_CODE_STATE : undefined}>
      <Stack.Screen name="Introduction" component={IntroductionScreen} />
      <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    </StackContainer>
  );
}
