import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerButton } from '../../../shared/components/DrawerButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { RowGroup } from '../../../shared/components/ListRow';
import { QueryView, Staleness } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { SearchField } from '../../../shared/components/TextField';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { Question } from '../components/Question';
import { useFaq } from '../hooks/useContent';
import { createFaqSearch } from '../services/faqSearch';

function Questions({ faq }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const [typed, setTyped] = useState('');
  const search = useMemo(() => createFaqSearch(faq), [faq]);
  const topics = search(typed);
  return (
    <>
      {faq.length > 0 && <SearchField label={t('content.searchFaq')} value={typed} onChangeText={setTyped} />}
      {topics.map(([topic, items]) => (
        <Section key={topic} title={topic}>
          <RowGroup>
            {items.map((item) => (
              <Question key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {topics.length === 0 && (
        <EmptyState
          icon={MessageCircleQuestionMark}
          title={t(faq.length > 0 ? 'common.nothingFound' : 'content.noFaq')}
          action={{ variant: 'secondary', label: t('content.askScheme'), onPress: () => goTo('Contacts') }}
        />
      )}
    </>
  );
}

export function FaqScreen() {
  const { t } = useTranslation();
  const faq = useFaq();
  return (
    <Screen back toolbar={<DrawerButton />} title={t('screens.Faq')} onRefresh={faq.refetch}>
      <Staleness query={faq} />
      <QueryView query={faq}>{(items) => <Questions faq={items} />}</QueryView>
    </Screen>
  );
}
