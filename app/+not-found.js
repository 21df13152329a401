export { UnknownRouteScreen as default } from '../components/shell/ui/StatusScreens.js';
