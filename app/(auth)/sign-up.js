export { SignUpScreen as default } from '../../components/auth/ui/SignUpScreen.js';
