/** Texts by their whole key, such as `toast.deleted_one`. */
type Texts = Record<string, string>;

export const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

export const textsOf = (language: string): Texts =>
  Object.fromEntries(flatten(require(`../../app/Locales/${language}.json`)));

const marksIn = (text: string) => (text.match(/\{+[^{}]*\}+|<[^<>]*>|\$t\(/g) ?? []).sort().join();

/** Each way in which a translation's keys, plural forms, placeholders and tags are not as due. */
export function translationFaults(language: string, texts: Texts, english: Texts): string[] {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const due = new Map(
    Object.entries(english).flatMap(([key, text]) =>
      forms.map((form) => [key.replace(PLURAL_FORM, `_${form}`), marksIn(text)]),
    ),
  );
  return [...new Set([...due.keys(), ...Object.keys(texts)])].flatMap((key) => {
    if (!due.has(key)) return `extra: ${key}`;
    if (!texts[key]?.trim()) return `missing: ${key}`;
    return marksIn(texts[key]) === due.get(key) ? [] : `changed: ${key}`;
  });
}
