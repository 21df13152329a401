export { AlertsTab as default } from '../../../../../components/alerts/ui/AlertsTab.js';
