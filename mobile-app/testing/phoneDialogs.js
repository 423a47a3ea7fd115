// The phone's own dialogs and viewers, behaving as their libraries' native code does.
import { disk } from './phoneFiles';

/** `date` is Android's open date dialog. `handedOver` lists `{ action, uri, mimeType }` for each file given to another app. */
export const dialogs = {};

export const resetDialogs = () => Object.assign(dialogs, { date: null, handedOver: [] });

/** Under the library's own JavaScript. Asked to open again, the dialog goes to the given date and never answers. */
export const androidDatePicker = {
  open: ({ value }) =>
    new Promise((resolve) => {
      if (dialogs.date) return void (dialogs.date.marked = value);
      function close(action) {
        resolve({ action, timestamp: dialogs.date.marked, utcOffset: 0 });
        dialogs.date = null;
      }
      dialogs.date = {
        marked: value,
        ok: () => close('dateSetAction'),
        cancel: () => close('dismissedAction'),
      };
    }),
  dismiss: async () => dialogs.date?.cancel(),
};

export const sharing = {
  shareAsync: async (uri, { mimeType }) => void dialogs.handedOver.push({ action: 'share', uri, mimeType }),
};

const GRANT_READ = 1;

export const intentLauncher = {
  async startActivityAsync(action, { data, type, flags }) {
    if (!data.startsWith('content://'))
      throw new Error(`${data} exposed beyond app through Intent.getData()`);
    const uri = data.replace('content://app', 'file://');
    if (!(flags & GRANT_READ) || !disk.files.has(uri)) throw new Error('The viewer cannot read the file');
    dialogs.handedOver.push({ action, uri, mimeType: type });
  },
};
