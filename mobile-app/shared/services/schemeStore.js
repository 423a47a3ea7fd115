// What the server last said about itself. Its clock decides what "today" is, also while offline.
import { dateAt } from '@beneficiary/rules';
import { createSavedStore } from './savedStore';

export const useSchemeStore = createSavedStore('scheme', {
  clockAheadMs: 0,
  utcOffsetMinutes: 0,
  demo: false,
});

export const noteServerHealth = ({ now, utcOffsetMinutes, demo }) =>
  useSchemeStore.setState({ clockAheadMs: Date.parse(now) - Date.now(), utcOffsetMinutes, demo });

export const schemeToday = ({ clockAheadMs, utcOffsetMinutes } = useSchemeStore.getState()) =>
  dateAt(Date.now() + clockAheadMs, utcOffsetMinutes);
