import { expect, test } from 'vitest'
import { searchSongs } from './searchSongs'

const songs = [
  ['Déjà Vu', 'Beyoncé'],
  ['Cafe\u0301 del Mar', null],
  ["Don't Stop Me Now", 'Queen'],
  ['Ёлочка', 'Хор'],
  ['Große Straße', 'MØ'],
  ['Şımarık', 'İzel'],
  ['100% (.*)', null],
  ['ガラス', null],
].map(([title, artist]) => ({ title, artist }))

test.each([
  ['DEJA', 'Déjà Vu'],
  [' beyonce  vu ', 'Déjà Vu'],
  ['café', 'Cafe\u0301 del Mar'],
  ['don’t', "Don't Stop Me Now"],
  ['ЕЛОЧ', 'Ёлочка'],
  ['strasse mo', 'Große Straße'],
  ['simarik izel', 'Şımarık'],
  ['.*', '100% (.*)'],
  ['ｶﾞﾗｽ', 'ガラス'],
  ['null', undefined],
  ['カラス', undefined],
])('the query %j finds only %j', (query, title) => {
  expect(searchSongs(songs, query)).toEqual(
    songs.filter((song) => song.title === title)
  )
})

test('a blank query finds every song', () => {
  expect(searchSongs(songs, ' ')).toEqual(songs)
})
