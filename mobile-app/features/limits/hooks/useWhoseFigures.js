import { useLargeText } from '../../../shared/hooks/useLargeText';
import { shortName, useHousehold } from '../../household';

/** The line that stays above a member's figures. In large text a full name would take a quarter of the screen. */
export function useWhoseFigures(member, year) {
  const members = useHousehold().data?.members;
  const isLarge = useLargeText();
  return member && `${isLarge ? shortName(member, members) : member.fullName} · ${year}`;
}
