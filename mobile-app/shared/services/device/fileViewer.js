import { shareAsync } from 'expo-sharing';

/** Gives an expo-file-system `File` to the share sheet, which on an iPhone has the viewers too. */
export const viewFile = (file, { name, mimeType }) => shareAsync(file.uri, { mimeType, dialogTitle: name });
