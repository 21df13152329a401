export { PrivacyScreen as default } from '../../components/privacy/ui/PrivacyScreen.js';
