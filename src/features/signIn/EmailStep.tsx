import type { ReactElement } from 'react';

import { useFormRequest } from './useFormRequest';
import { Button, ListGroup, ListRow, StackScreen, Text, TextField } from '../../components/ui';
import { isNetworkError, useActions, type CodeRequest } from '../../state';

interface EmailStepProps {
  email: string;
  onChangeEmail(email: string): void;
  onCodeRequested(codeRequest: CodeRequest): void;
}

export function EmailStep({ email, onChangeEmail, onCodeRequested }: EmailStepProps): ReactElement {
  const { requestSignInCode } = useActions();
  const { isRunning, error, clearError, runRequest } = useFormRequest();

  function submitEmail(): Promise<void> {
    return runRequest(async () => onCodeRequested(await requestSignInCode(email)));
  }

  return (
    <StackScreen
      title="Sign in"
      hero={<Text tone="secondaryText">Only needed for your deliveries.</Text>}
    >
      <TextField
        label="Email address"
        hint="Use the one you order your drops with."
        placeholder="you@example.com"
        errorMessage={error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        value={email}
        onChangeText={(text) => {
          clearError();
          onChangeEmail(text);
        }}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={isNetworkError(error) ? 'Try again' : 'Email me a code'}
        isLoading={isRunning}
        onPress={submitEmail}
      />
      <ListGroup title="Good to know">
        <ListRow
          icon="mail-outline"
          title="No password"
          subtitle="We’ll email you a six-digit code"
        />
        <ListRow
          icon="cube-outline"
          title="Deliveries at your pace"
          subtitle="Skip, pause or reorder in the app"
        />
        <ListRow
          icon="lock-closed-outline"
          title="Your tan log stays yours"
          subtitle="It’s never sent to us"
        />
      </ListGroup>
    </StackScreen>
  );
}
