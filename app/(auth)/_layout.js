export { AuthNavigator as default } from '../../components/auth/ui/AuthNavigator.js';
