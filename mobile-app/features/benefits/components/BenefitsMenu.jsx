// Everything that the Benefits tab opens.
import Calculator from 'lucide-react-native/icons/calculator';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';

const GROUPS = {
  yours: { Limits: Gauge, GlobalPosition: ChartPie },
  simulators: { RefundSimulator: Calculator, HomeSupportSimulator: HeartHandshake },
  help: { Faq: MessageCircleQuestionMark, Contacts: Phone, News: Newspaper },
};

export function BenefitsMenu({ onOpen, described }) {
  const { t } = useTranslation();
  return Object.entries(GROUPS).map(([group, screens]) => (
    <Section key={group} title={t(`benefits.groups.${group}`)}>
      <RowGroup>
        {Object.entries(screens).map(([screen, icon]) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`screens.${screen}`)}
            subtitle={described && t(`benefits.about.${screen}`)}
            onPress={() => onOpen(screen)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
