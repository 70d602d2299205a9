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
 * and each array's results by identity, so both must be immutable.
 *
 * @template {object} Item
 * @param {(item: Item) => Array<string | null | undefined>} getFields
 * @returns {(items: Item[], query: string) => Item[]}
 */
export function createSearch(getFields) {
  const textByItem = new WeakMap();
  // A stack of searches, each a prefix of the next, for reuse after a deletion.
  const searchesByItems = new WeakMap();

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

  // A query can only narrow the matches of its prefix, and those already
  // contain every word that `prefixSearch.text` contains.
  function narrowSearch(prefixSearch, text) {
    const newWords = text
      .split(/\s+/)
      .filter(word => !prefixSearch.text.includes(word));
    return {text, matches: newWords.reduce(filterByWord, prefixSearch.matches)};
  }

  return function searchItems(items, query) {
    const text = normalizeText(query);
    const searches = searchesByItems.get(items) ?? [{text: '', matches: items}];
    while (!text.startsWith(searches.at(-1).text)) {
      searches.pop();
    }
    if (text !== searches.at(-1).text) {
      searches.push(narrowSearch(searches.at(-1), text));
    }
    searchesByItems.set(items, searches);
    return searches.at(-1).matches;
  };
}
