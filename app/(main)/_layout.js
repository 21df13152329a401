export { MainNavigator as default } from '../../components/shell/ui/MainNavigator.js';
export { CrashScreen as ErrorBoundary } from '../../components/shell/ui/StatusScreens.js';
