import type { Memo } from "./memo"

const COMBINING_ACCENTS_PATTERN = /[\u0300-\u036f]/g

// Memos are immutable, so each is normalized once and not on every keystroke.
const normalizedTextCache = new WeakMap<Memo, string>()

/** Removes case and accents. Uppercasing also equates "ß" with "ss" and "ς" with "σ". */
function normalizeText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_ACCENTS_PATTERN, "").toUpperCase()
}

function getNormalizedText(memo: Memo): string {
  let text = normalizedTextCache.get(memo)
  if (text === undefined) {
    text = normalizeText(memo.text)
    normalizedTextCache.set(memo, text)
  }
  return text
}

/** Returns the memos for which every word of query occurs in memo.text or in placeName. */
export function searchMemos(memos: Memo[], placeName: string, query: string): Memo[] {
  if (query === "") return memos
  const normalizedPlaceName = normalizeText(placeName)
  const remainingWords = normalizeText(query)
    .split(/\s+/)
    .filter(word => !normalizedPlaceName.includes(word))
  return memos.filter(memo => remainingWords.every(word => getNormalizedText(memo).includes(word)))
}
