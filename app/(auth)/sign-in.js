export { SignInScreen as default } from '../../components/auth/ui/SignInScreen.js';
