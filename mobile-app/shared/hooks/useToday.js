import { yearOf } from '@beneficiary/rules';
import { schemeToday, useSchemeStore } from '../services/schemeStore';

/** Today's date in the scheme's time zone, by the server's clock. */
export const useToday = () => useSchemeStore(schemeToday);

export const useThisYear = () => yearOf(useToday());
