import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { useFormRequest } from './useFormRequest';
import { Button, StackScreen, Text, TextButton } from '../../components/ui';
import {
  hasErrorCode,
  isNetworkError,
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
  useActions,
  type CodeRequest,
} from '../../state';

interface CodeStepProps {
  codeRequest: CodeRequest;
  /** `null` returns to the address. */
  onChangeCodeRequest(codeRequest: CodeRequest | null): void;
}

export function CodeStep({ codeRequest, onChangeCodeRequest }: CodeStepProps): ReactElement {
  const { email, isSent, resendAt } = codeRequest;
  const { requestSignInCode, signIn } = useActions();
  const { isRunning, error, clearError, runRequest } = useFormRequest();
  const [code, setCode] = useState('');
  // A new code does not help while the address itself is locked, and the error says for how long.
  const isAddressLocked =
    hasErrorCode(error, 'code_locked') && error.retryAfterSeconds !== undefined;

  function submitCode(submittedCode: string): Promise<void> {
    return runRequest(async () => {
      await signIn(email, submittedCode);
      return { message: 'You’re signed in' };
    });
  }

  function changeCode(text: string): void {
    if (isRunning) return;
    // Digits typed or pasted after a complete, refused code replace it.
    const isAppended = code.length === SIGN_IN_CODE_LENGTH && text.startsWith(code);
    const nextCode = parseSignInCode(isAppended ? text.slice(code.length) : text);
    clearError();
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submitCode(nextCode);
  }

  function resendCode(): Promise<void> {
    return runRequest(async () => {
      setCode('');
      const nextRequest = await requestSignInCode(email);
      onChangeCodeRequest(nextRequest);
      if (nextRequest.isSent) return { message: 'New code sent' };
    });
  }

  return (
    <StackScreen
      title="Check your email"
      hero={
        <Text tone="secondaryText">
          {isSent
            ? 'We’ve sent a code to '
            : 'We can’t send another code just yet. Use the latest one sent to '}
          <Text variant="bodyStrong">{email}</Text>
        </Text>
      }
    >
      <CodeField code={code} errorMessage={error?.message} onChangeText={changeCode} />
      {!hasErrorCode(error, 'code_expired', 'code_locked') && (
        <Button
          label={isNetworkError(error) && code ? 'Try again' : 'Sign in'}
          isLoading={isRunning}
          onPress={() => submitCode(code)}
        />
      )}
      <View>
        {!isAddressLocked && (
          <ResendButton resendAt={resendAt} isDisabled={isRunning} onPress={resendCode} />
        )}
        <TextButton
          label="Use another address"
          isDisabled={isRunning}
          onPress={() => onChangeCodeRequest(null)}
        />
      </View>
    </StackScreen>
  );
}
