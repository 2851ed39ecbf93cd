import Constants from 'expo-constants';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../services/ServicesContext';

// The limits of `CrashReport` in server/openapi.yaml.
const MAX_MESSAGE_LENGTH = 1000;
const MAX_STACK_LENGTH = 8000;

/** Reports uncaught errors to our server, and returns `reportCrash` for the error boundary. */
export function useCrashReporting() {
  const { apiClient } = useServices();

  const reportCrash = useCallback(
    (error, componentStack) =>
      apiClient
        .post('/crash-reports', {
          message: String(error).slice(0, MAX_MESSAGE_LENGTH),
          stack: error?.stack?.slice(0, MAX_STACK_LENGTH),
          componentStack: componentStack?.slice(0, MAX_STACK_LENGTH),
          platform: Platform.OS,
          appVersion: Constants.expoConfig.version,
        })
        // A report that cannot be sent is dropped; failing here would raise another crash.
        .catch(() => {}),
    [apiClient],
  );

  useEffect(() => {
    const { ErrorUtils } = globalThis;
    const defaultHandler = ErrorUtils?.getGlobalHandler();
    // The default handler ends a release build, so it runs after the request has settled.
    ErrorUtils?.setGlobalHandler((error, isFatal) =>
      reportCrash(error).then(() => defaultHandler(error, isFatal)),
    );
    return () => ErrorUtils?.setGlobalHandler(defaultHandler);
  }, [reportCrash]);

  return reportCrash;
}
