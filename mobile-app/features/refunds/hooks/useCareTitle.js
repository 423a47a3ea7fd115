import { useTranslation } from 'react-i18next';

/** Gives a function that names the care of a request or a movement: its first line's, and how much more there is. */
export function useCareTitle() {
  const { t } = useTranslation();
  return ({ careTypeName: name, lineItems, lineCount = lineItems?.length }) => {
    if (lineCount > 1) return t('refunds.care.andMore', { name, count: lineCount - 1 });
    const quantity = lineItems?.[0]?.quantity;
    return quantity > 1 ? t('refunds.care.several', { name, quantity }) : name;
  };
}
