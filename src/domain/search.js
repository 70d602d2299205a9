const FOLDABLE_CHARACTERS = /['\u0080-\uffff]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Maps a lowercase character to its unaccented form. It starts with those
// that have no Unicode decomposition and caches the others, because Hermes
// implements String.prototype.normalize with a slow platform call.
const foldedCharacters = new Map([
  ["'", ''],
  ['’', ''],
  ['æ', 'ae'],
  ['đ', 'd'],
  ['ð', 'd'],
  ['ı', 'i'],
  ['ł', 'l'],
  ['ø', 'o'],
  ['œ', 'oe'],
  ['ß', 'ss'],
  ['þ', 'th'],
  ['ς', 'σ'],
]);

function foldCharacter(character) {
  let foldedText = foldedCharacters.get(character);
  if (foldedText === undefined) {
    foldedText = character.normalize('NFD').replace(COMBINING_MARKS, '');
    foldedCharacters.set(character, foldedText);
  }
  return foldedText;
}

/** Lowercases `text` and removes its accents and apostrophes. */
export function normalizeText(text) {
  return text.toLowerCase().replace(FOLDABLE_CHARACTERS, foldCharacter);
}

/**
 * Creates a filter that keeps the items whose fields contain every word of a
 * query, ignoring case and accents. It preserves the order of the items.
 *
 * Call it once, at module level: the filter caches each item's normalized text
 * and each array's last result by identity, so both must be immutable.
 *
 * @template {object} Item
 * @param {(item: Item) => Array<string | null | undefined>} getFields
 * @returns {(items: Item[], query: string) => Item[]}
 */
export function createSearch(getFields) {
  const textByItem = new WeakMap();
  const lastSearchByItems = new WeakMap();

  function getSearchText(item) {
    let text = textByItem.get(item);
    if (text === undefined) {
      text = normalizeText(getFields(item).join(' '));
      textByItem.set(item, text);
    }
    return text;
  }

  const filterByWord = (items, word) =>
    items.filter(item => getSearchText(item).includes(word));

  return function searchItems(items, query) {
    const text = normalizeText(query);
    const lastSearch = lastSearchByItems.get(items);
    // A longer query can only narrow the last result.
    const candidates =
      lastSearch && text.startsWith(lastSearch.text)
        ? lastSearch.matches
        : items;
    const words = text.split(/\s+/).filter(Boolean);
    const matches = words.reduce(filterByWord, candidates);
    lastSearchByItems.set(items, {text, matches});
    return matches;
  };
}
