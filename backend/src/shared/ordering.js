/** Alphabetical order as people expect it, whatever collation the database was made with. */
export const compareNames = new Intl.Collator('pt').compare;
