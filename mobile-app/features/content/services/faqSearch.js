import { foldText } from '@beneficiary/rules';

/** The questions that hold every typed word, in any case and with or without accents, as `[topic, items]` pairs. */
export function findByTopic(faq, typed) {
  const words = foldText(typed).split(' ');
  const found = faq.filter(({ topic, question, answerMarkdown }) => {
    const text = foldText(`${topic} ${question} ${answerMarkdown}`);
    return words.every((word) => text.includes(word));
  });
  const topics = [...new Set(found.map(({ topic }) => topic))];
  return topics.map((topic) => [topic, found.filter((item) => item.topic === topic)]);
}
