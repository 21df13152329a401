import { HomeScreen } from '../../../components/home/ui/HomeScreen.js';

export default function HomeRoute() {
  return <HomeScreen />;
}
