// The foot of a paged list: it asks for the next page, or says why that failed.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useErrorText } from '../hooks/useErrorText';
import { useOnline } from '../hooks/useSession';
import { Button } from './Button';
import { Notice } from './Notice';

export function MorePages({ query }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.foot}>
      {query.isFetchNextPageError && <Notice tone="error" text={errorText(query.error)} />}
      <Button
        variant="secondary"
        label={t('common.showMore')}
        busy={query.isFetchingNextPage}
        disabled={!online || !query.isEnabled}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { gap: space.sm } });
