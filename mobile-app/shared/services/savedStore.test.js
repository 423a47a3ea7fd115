import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSavedStore, loadSavedStores } from './savedStore';

test('a change made before a store has loaded does not wipe what was stored', async () => {
  await AsyncStorage.setItem('kept', JSON.stringify({ version: 1, state: { items: ['stored'] } }));
  const useKept = createSavedStore('kept', { items: [] });
  useKept.setState({ items: [] });
  await loadSavedStores();
  expect(useKept.getState().items).toEqual(['stored']);
});
