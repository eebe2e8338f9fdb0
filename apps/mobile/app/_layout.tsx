export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';
export { AppShell as default } from '@/components/shell/AppShell';
