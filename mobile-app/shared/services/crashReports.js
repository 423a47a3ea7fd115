// Sends unhandled errors to Sentry, in a build that was given a DSN. Nothing else is collected or sent.
import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { allowedPartOf } from './crashReportAllowList';

export function startCrashReports(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    release: `beneficiary@${version}`,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    beforeSend: allowedPartOf,
    // The native SDKs write their own reports, with device ids and breadcrumbs, which never pass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    attachStacktrace: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: [
      Platform.OS === 'web'
        ? Sentry.browserGlobalHandlersIntegration()
        : Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
  });
}

/** For an error that ended a screen. It does nothing unless reports were started. */
export const reportCrash = (error, screen) =>
  Sentry.captureException(error, {
    mechanism: { type: 'screen', handled: false },
    captureContext: { tags: { screen } },
  });
