/** SQL: whether each typed word begins one of the row's `words`. The rules' searchWords leaves no wildcard in them. */
export const hasWordsBeginning = (typedWords) =>
  `words like all (array(select '% ' || word || '%' from unnest(${typedWords}::text[]) word))`;
