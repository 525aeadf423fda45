import lucideUrl from '@react-native-vector-icons/lucide/fonts/Lucide.ttf?url'

const fontUrlsByPath = {
  '/Lucide.ttf': lucideUrl,
  ...import.meta.glob<string>('../../src/mobile/src/assets/fonts/*.ttf', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
}

/** Registers each font under its file name, which is its family name on both phone platforms. */
export async function loadFonts() {
  await Promise.all(
    Object.entries(fontUrlsByPath).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length)
      document.fonts.add(await new FontFace(family, `url("${url}")`).load())
    })
  )
}
