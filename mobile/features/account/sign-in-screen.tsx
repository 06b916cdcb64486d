import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Notice } from '@/components/notice';
import { text } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { AuthFrame } from './auth-frame';
import { ServerStep } from './server-step';
import { SignInForm } from './sign-in-form';

export function SignInScreen(): ReactNode {
  const expired = useAppSelector((state) => state.auth.expired);
  return (
    <AuthFrame title="Yardline" lead="Receive, repair, move and return cars.">
      {expired && (
        <Notice message="You were signed out. Anything unsent is kept, and is sent when you sign in." />
      )}
      <ServerStep>
        <SignInForm />
        <Text style={text.muted}>No account, or lost your password? Ask your admin for a link.</Text>
      </ServerStep>
    </AuthFrame>
  );
}
