export { RootLayout as default } from '@/features/navigation/RootLayout';
export { ErrorRecoveryScreen as ErrorBoundary } from '@/features/diagnostics/ErrorRecoveryScreen';
