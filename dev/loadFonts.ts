import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const textFontUrls = import.meta.glob<string>('../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** As on the phone, each font file is a family of its own, named after the file. */
export async function loadFonts(): Promise<void> {
  const fontUrls = {...textFontUrls, 'MaterialDesignIcons.ttf': iconFontUrl};
  await Promise.all(
    Object.entries(fontUrls).map(async ([path, url]) => {
      const family = path.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
