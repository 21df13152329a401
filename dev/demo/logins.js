const DEMO_PASSWORD = 'zafral-demo';

export const DEMO_LOGINS = [
  { role: 'owner', name: 'Demo Owner', email: 'owner@zafral.test', password: DEMO_PASSWORD },
  { role: 'technician', name: 'Demo Technician', email: 'technician@zafral.test', password: DEMO_PASSWORD },
  { role: 'supervisor', name: 'Demo Supervisor', email: 'supervisor@zafral.test', password: DEMO_PASSWORD },
];
