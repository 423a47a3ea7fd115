import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useNews } from '../hooks/useContent';

export function NewsArticleScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const news = useNews();
  const article = news.data?.find(({ id }) => id === route.params?.id);

  if (!article) {
    return (
      <Screen back title={t('screens.News')}>
        <QueryView query={news}>
          {() => <EmptyState icon={Newspaper} title={t('content.articleGone')} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen back title={article.title} subtitle={format.day(article.publishedAt)}>
      {Boolean(article.summary) && <Text variant="subheading">{article.summary}</Text>}
      <Text selectable>{article.body}</Text>
    </Screen>
  );
}
