import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { launchApp, restartApp, setOffline } from '../../testing/launchApp';
import { failWith, server, standIn } from '../../testing/standIn';

const button = (name) => screen.findByRole('button', { name });

beforeEach(() => openURL.mockClear());

test('the FAQ is searched by any words, without accents, and keeps its topics', async () => {
  server.faq.push({ id: 'F2', topic: 'Cartão', question: 'Perdi o cartão', answerMarkdown: 'Peça outro.' });
  const user = await launchApp({ at: 'Faq' });
  const search = await screen.findByLabelText('Search the questions');
  await user.paste(search, ' PECA  cartao');
  expect(screen.getByRole('heading', { name: 'Cartão' })).toBeVisible();
  expect(screen.queryByText('How long do I have?')).toBeNull();
});

test('the FAQ is searched by the beginnings of words, with the best match first', async () => {
  const item = (topic, question, answerMarkdown) => ({ id: question, topic, question, answerMarkdown });
  server.faq = [
    item('Refunds', 'What do I send?', 'The invoice. Keep your card.'),
    item('Refunds', 'Can I discard a draft?', 'Yes. [More](https://example.org/card)'),
    item('Membership', 'I lost my card', 'Ask for another.'),
  ];
  const user = await launchApp({ at: 'Faq' });
  await user.paste(await screen.findByLabelText('Search the questions'), 'card?');
  const questions = screen.getAllByText(/^(What do|Can I|I lost)/).map(({ props }) => props.children);
  expect(questions).toEqual(['I lost my card', 'What do I send?']);
});

test('Back from Contacts returns to the FAQ that led there', async () => {
  const user = await launchApp({ at: 'Faq' });
  await user.paste(await screen.findByLabelText('Search the questions'), 'nowhere');
  await user.press(await button('Contact the scheme'));
  await screen.findByText('Help line');
  await user.press(await button('Back'));
  expect(await screen.findByLabelText('Search the questions')).toHaveDisplayValue('nowhere');
});

test('an answer links only to https, mailto and tel, and loads no image', async () => {
  const allowed = ['https://example.org/a', 'mailto:desk@example.org', 'tel:210000000'];
  const refused = [
    'http://example.org',
    'javascript:alert(1)',
    'beneficiary://sign-in?code=x',
    '//example.org',
  ];
  const links = [...allowed, ...refused].map((url, index) => `[link ${index}](${url})`);
  server.faq[0].answerMarkdown = `${links.join(' ')} ![A form](https://example.org/a.png) <img src="x">`;
  const user = await launchApp({ at: 'Faq' });
  await user.press(await button('How long do I have?'));

  for (const link of screen.getAllByRole('link')) await user.press(link);
  expect(openURL.mock.calls.flat()).toEqual(allowed);
  expect(screen.queryAllByText(/\]\(|javascript|beneficiary:/)).toHaveLength(0);
  expect(screen.getByText('link 3 (http://example.org)')).toBeVisible();
  expect(screen.getByText('A form')).toBeVisible();
  expect(screen.root.findAllByType('Image')).toEqual([]);
});

test('a contact calls or writes, and says so when the device cannot', async () => {
  server.contacts.push({
    id: 'C2',
    kind: 'email',
    label: 'Desk',
    value: 'desk?cc=x@example.org',
    hours: null,
  });
  const user = await launchApp({ at: 'Contacts' });
  await user.press(await button(/Desk/));
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  await user.press(await button(/Help line/));
  expect(openURL.mock.calls.flat()).toEqual(['mailto:desk%3Fcc%3Dx@example.org', 'tel:210000000']);
  expect(await screen.findByText('No app on this device can open that.')).toBeVisible();
});

test('news comes in pages, and an article opens offline after a restart', async () => {
  const older = { ...server.news[0], id: 'A0', title: 'An older story', body: 'Its text.' };
  standIn.listNews.mockImplementationOnce(async () => ({ items: server.news, next: 'A1' }));
  standIn.listNews.mockImplementationOnce(async () => ({ items: [older], next: null }));
  await (await launchApp({ at: 'News' })).press(await button('Show more'));
  await button(/An older story/);
  expect(standIn.listNews).toHaveBeenLastCalledWith('A1');

  await setOffline();
  const user = await restartApp();
  await user.press(await screen.findByRole('tab', { name: 'Benefits' }));
  await user.press((await screen.findAllByRole('button', { name: /The latest from/ }))[0]);
  await user.press(await button(/An older story/));
  expect(await screen.findByText('Its text.')).toBeVisible();
});

test.each([
  ['Faq', 'faq', 'No questions yet'],
  ['Contacts', 'contacts', 'No contacts yet'],
  ['News', 'news', 'No news yet'],
])('%s offers a retry after a failure, and says when it is empty', async (at, kind, emptyTitle) => {
  server[kind] = [];
  failWith('5xx', `list${at}`);
  const user = await launchApp({ at });
  const retry = await button('Try again');
  failWith(null, `list${at}`);
  await user.press(retry);
  expect(await screen.findByText(emptyTitle)).toBeVisible();
});
