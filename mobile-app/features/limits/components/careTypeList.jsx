import { CareTypeCard } from './CareTypeCard';

/** FlatList's props for care types, of which there may be hundreds: only about a screenful is ever mounted. */
export const careTypeList = (careTypes, { beneficiaryId, facts }) => ({
  data: careTypes,
  keyExtractor: ({ code }) => code,
  renderItem: ({ item }) => <CareTypeCard careType={item} beneficiaryId={beneficiaryId} facts={facts} />,
  initialNumToRender: 4,
  maxToRenderPerBatch: 4,
  windowSize: 3,
});
