export { SettingsScreen as default } from '../../../components/settings/ui/SettingsScreen.js';
