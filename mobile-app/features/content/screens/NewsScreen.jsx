import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { DrawerButton } from '../../../shared/components/DrawerButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { MorePages } from '../../../shared/components/MorePages';
import { QueryView, Staleness } from '../../../shared/components/QueryView';
import { ListScreen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useGoTo } from '../../../shared/hooks/useGoTo';
import { useNews } from '../hooks/useContent';

function NewsCard({ article: { id, title, summary, publishedAt } }) {
  const format = useFormat();
  const goTo = useGoTo();
  return (
    <Card onPress={() => goTo('NewsArticle', { id })}>
      <Text variant="label" tone="primary">
        {format.day(publishedAt)}
      </Text>
      <Text variant="subheading">{title}</Text>
      {Boolean(summary) && <Text tone="secondary">{summary}</Text>}
    </Card>
  );
}

export function NewsScreen() {
  const { t } = useTranslation();
  const news = useNews();
  const list = {
    data: news.data,
    renderItem: ({ item }) => <NewsCard article={item} />,
    ListEmptyComponent: (
      <QueryView query={news} skeleton={{ height: 120 }}>
        {() => <EmptyState icon={Newspaper} title={t('content.noNews')} text={t('content.comeBack')} />}
      </QueryView>
    ),
    ListFooterComponent: <MorePages query={news} />,
  };
  return (
    <ListScreen
      back
      toolbar={<DrawerButton />}
      title={t('screens.News')}
      onRefresh={news.refetch}
      list={list}
    >
      <Staleness query={news} />
    </ListScreen>
  );
}
