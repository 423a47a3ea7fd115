import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dialogs } from '../../testing/phoneDialogs';
import { aPdf, disk } from '../../testing/phoneFiles';
import { button, resumeDraft, storedFiles } from '../../testing/wizard';
import { handOver } from './services/handOver';

// Android's share sheet offers only to send a file away. An iPhone's has the viewers too.
const action = Platform.select({ android: 'android.intent.action.VIEW', ios: 'share' });
const mimeType = 'application/pdf';

test("a draft's PDF goes to a viewer", async () => {
  const { user } = await resumeDraft({ step: 'documents' });
  await user.press(await button(/^Open invoice.pdf/));
  await waitFor(() => expect(dialogs.handedOver).toEqual([{ action, uri: storedFiles()[0], mimeType }]));
});

test.each([
  ['fatura[1].pdf', 'fatura_1_.pdf'],
  ['a|b^c {100%}?#.pdf', 'a_b_c _100____.pdf'],
  ['Receita (João).pdf', 'Receita (João).pdf'],
  [`a.${'b'.repeat(55)}.pdf`, `_${'b'.repeat(55)}.pdf`],
])('a sent file called %s goes to a viewer as %s', async (fileName, localName) => {
  await handOver(aPdf().bytes, { fileName, mimeType });
  const uri = `file:///cache/opened/${encodeURI(localName)}`;
  expect(dialogs.handedOver).toEqual([{ action, uri, mimeType }]);
  expect(disk.files.get(uri)).toEqual(aPdf().bytes);
});
