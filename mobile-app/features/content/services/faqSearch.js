import { createSearch } from '@beneficiary/rules';

const withoutLinkAddresses = (markdown) => markdown.replace(/\]\([^()]*\)/g, ']');

/** Gives `search(typed)`, which returns the matching questions as `[topic, items]` pairs, the best match first. */
export function createFaqSearch(faq) {
  const search = createSearch(faq, ({ question, topic, answerMarkdown }) => [
    question,
    topic,
    withoutLinkAddresses(answerMarkdown),
  ]);
  return (typed) => {
    const found = search(typed);
    const topics = [...new Set(found.map(({ topic }) => topic))];
    return topics.map((topic) => [topic, found.filter((item) => item.topic === topic)]);
  };
}
