import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { EmailSignInScreen } from '../screens/auth/EmailSignInScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TabletScreen } from '../screens/auth/TabletScreen';
import { AUTH_LINKS, authRouteAt, type AuthParams } from './authLinks';
import { Container } from './Container';

const Stack = createNativeStackNavigator<AuthParams>();

export function SignedOutApp({ startPath }: { startPath: string }): ReactNode {
  const linked = authRouteAt(startPath);
  const routes = [{ name: 'SignIn' }, ...(linked && linked.name !== 'SignIn' ? [linked] : [])];
  return (
    <Container links={AUTH_LINKS} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        <Stack.Screen name="Register" component={RegisterScreen} options={{ title: 'Create an account' }} />
        <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} options={{ title: 'Sign in by email' }} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} options={{ title: 'Reset your password' }} />
        <Stack.Screen name="Tablet" component={TabletScreen} options={{ title: 'Tablet code' }} />
      </Stack.Navigator>
    </Container>
  );
}
