export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** `{a: {b: "text"}}` gives `{"a.b": "text"}`. */
export default function flattenTranslation(translation, prefix = '') {
  return Object.fromEntries(
    Object.entries(translation).flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[`${prefix}${name}`, value]]
        : Object.entries(flattenTranslation(value, `${prefix}${name}.`)),
    ),
  );
}
