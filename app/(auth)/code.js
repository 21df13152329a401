import { useLocalSearchParams } from 'expo-router';
import { CodeRequestScreen } from '../../components/auth/ui/CodeRequestScreen.js';
import { CodeScreen } from '../../components/auth/ui/CodeScreen.js';

export default function CodeRoute() {
  const { email, purpose } = useLocalSearchParams();
  return email ? <CodeScreen email={email} purpose={purpose} /> : <CodeRequestScreen purpose="signIn" />;
}
