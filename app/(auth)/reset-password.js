import { CodeRequestScreen } from '../../components/auth/ui/CodeRequestScreen.js';

export default function ResetPasswordRoute() {
  return <CodeRequestScreen purpose="reset" />;
}
