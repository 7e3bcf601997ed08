import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Schemas } from '@/services/api/types';

type ErrorReport = Schemas['ErrorReport'];

const MAX_FRAME_COUNT = 30;
const IDENTIFIER_PATTERN = /^[\w$.<>]{1,100}$/;
// Hermes: "at ProfileScreen (address at index.android.bundle:1:48213)".
const FRAME_PATTERN = /^\s*at (\S+) .*:(\d+):(\d+)\)$/gm;

function toIdentifier(text: string, fallback: string): string {
  return IDENTIFIER_PATTERN.test(text) ? text : fallback;
}

function parseFrames({ stack = '', message }: Error): ErrorReport['frames'] {
  return [...stack.replace(message, '').matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = '', line, column]) => ({
      functionName: toIdentifier(functionName, 'anonymous'),
      line: Number(line),
      column: Number(column),
    }));
}

/** Omits the error's message and file paths, which can hold personal data. */
export function createErrorReport(error: unknown): ErrorReport {
  const isError = error instanceof Error;
  return {
    errorName: isError ? toIdentifier(error.name, 'Error') : typeof error,
    frames: isError ? parseFrames(error) : [],
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
