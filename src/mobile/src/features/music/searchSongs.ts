import type { Song } from './song'

/** Letters that Unicode does not decompose, and the quotation marks that phone keyboards type. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
}

const INDEX_CHUNK_SIZE = 1000
const INDEX_INTERVAL_MS = 16

const searchKeys = new WeakMap<Song, string>()

/** Only the non-ASCII parts are normalised, because Hermes calls into the platform for that. */
function foldText(text: string): string {
  return text.toLowerCase().replace(/[^ -~]+/g, (characters) =>
    characters
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character)
  )
}

function getSearchKey(song: Song): string {
  let key = searchKeys.get(song)
  if (key === undefined) {
    key = foldText(`${song.title} ${song.artist ?? ''}`)
    searchKeys.set(song, key)
  }
  return key
}

/** Indexes `songs` between frames, so that the first search is fast. Returns the function that stops it. */
export function indexSongs(songs: Song[]): () => void {
  let startIndex = 0
  const intervalId = setInterval(() => {
    songs.slice(startIndex, startIndex + INDEX_CHUNK_SIZE).forEach(getSearchKey)
    startIndex += INDEX_CHUNK_SIZE
    if (startIndex >= songs.length) clearInterval(intervalId)
  }, INDEX_INTERVAL_MS)
  return () => clearInterval(intervalId)
}

/** Returns the songs whose title and artist hold every word of `query`, ignoring case and accents. */
export function searchSongs(songs: Song[], query: string): Song[] {
  const words = foldText(query).split(/\s+/).filter(Boolean)
  if (words.length === 0) return songs
  return songs.filter((song) => {
    const key = getSearchKey(song)
    return words.every((word) => key.includes(word))
  })
}
