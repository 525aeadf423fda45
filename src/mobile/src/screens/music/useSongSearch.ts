import { useDeferredValue, useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { useFeatures } from '@/features/FeaturesContext'
import { indexSongs, searchSongs } from '@/features/music/searchSongs'
import type { Song } from '@/features/music/song'

/** Returns the songs of `kind`, and those of them that match the query. */
export function useSongSearch(kind: Song['kind']) {
  const { songs: allSongs } = useStore(useFeatures().music.library.store)
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)
  const songs = useMemo(
    () => allSongs.filter((song) => song.kind === kind),
    [allSongs, kind]
  )
  const matchingSongs = useMemo(
    () => searchSongs(songs, deferredQuery),
    [songs, deferredQuery]
  )
  useEffect(() => indexSongs(songs), [songs])
  return { kind, songs, matchingSongs, query, deferredQuery, setQuery }
}

export type SongSearch = ReturnType<typeof useSongSearch>
