import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { goBack } from '../../components/ui';
import { selectAccountEmail, selectExpiredEmail, useAppState, type CodeRequest } from '../../state';

export function SignInScreen(): ReactElement {
  const isSignedIn = useAppState(selectAccountEmail) !== null;
  const expiredEmail = useAppState(selectExpiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);

  // A sign-in that completes after the user has left must not close another screen.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) goBack();
    }, [isSignedIn]),
  );

  return codeRequest ? (
    <CodeStep codeRequest={codeRequest} onChangeCodeRequest={setCodeRequest} />
  ) : (
    <EmailStep email={email} onChangeEmail={setEmail} onCodeRequested={setCodeRequest} />
  );
}
