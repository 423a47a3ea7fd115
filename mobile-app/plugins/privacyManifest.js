// Apple's privacy manifest: what the backend keeps about a holder, and why the libraries use certain system APIs.
const LINKED_TO_HOLDER = [
  'EmailAddress',
  'Health',
  'OtherDataTypes',
  'OtherFinancialInfo',
  'OtherUserContent',
  'PaymentInfo',
  'PhoneNumber',
  'PhotosorVideos',
  'PhysicalAddress',
  'UserID',
];

const REASONS = {
  // To check that there is room before writing a file.
  DiskSpace: ['E174.1'],
  // Of the app's own files, and of those that the user picks. The document picker has no manifest of its own.
  FileTimestamp: ['C617.1', '3B52.1'],
  // To measure time between events.
  SystemBootTime: ['35F9.1'],
  // The app's own settings.
  UserDefaults: ['CA92.1'],
};

const collected = (type, linked) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...LINKED_TO_HOLDER.map((type) => collected(type, true)),
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? [collected('CrashData', false)] : []),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
