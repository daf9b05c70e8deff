import type { ScreenDefinition } from '../../navigation/routes.ts';
import { CodeScreen } from './code-screen.tsx';
import { SignInScreen } from './sign-in-screen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    SignIn: undefined;
    SignInCode: undefined;
  }
}

export const SIGN_IN_SCREENS: ScreenDefinition[] = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'SignInCode', path: 'sign-in/code', component: CodeScreen },
];
