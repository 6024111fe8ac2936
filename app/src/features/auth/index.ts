export { NewPasswordField } from './components/account-fields';
export { SignInForm } from './components/sign-in-form';
