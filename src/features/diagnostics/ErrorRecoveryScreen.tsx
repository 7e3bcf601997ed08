export { ErrorBoundary as ErrorRecoveryScreen } from 'expo-router';
