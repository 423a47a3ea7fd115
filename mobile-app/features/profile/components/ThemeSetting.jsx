import { useTranslation } from 'react-i18next';
import { Chips } from '../../../shared/components/Chips';
import { Section } from '../../../shared/components/Section';
import { chooseTheme, THEME_CHOICES, useThemeStore } from '../../../shared/services/themeStore';

export function ThemeSetting() {
  const { t } = useTranslation();
  const theme = useThemeStore((state) => state.theme);
  const options = THEME_CHOICES.map((value) => ({ value, label: t(`profile.themes.${value}`) }));
  return (
    <Section title={t('profile.theme')}>
      <Chips label={t('profile.theme')} options={options} value={theme} onChange={chooseTheme} />
    </Section>
  );
}
