interface NativeLibrary {
  name: string;
  /** An SPDX identifier, which selects the standard text. */
  licence: string;
  /** The copyright holders or the acknowledgement that the licence requires. */
  notice?: string;
}

const APACHE_NOTICE =
  'This product includes software developed at The Apache Software Foundation (https://www.apache.org/).';

/**
 * The libraries that Gradle or CocoaPods fetch, or that a package bundles with
 * no licence file, by package. Review a group after upgrading its package.
 */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  // react-native: its version catalogue and third-party podspecs
  { name: 'AndroidX', licence: 'Apache-2.0' },
  { name: 'Boost', licence: 'BSL-1.0' },
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    notice: 'Copyright the V8 project authors',
  },
  {
    name: 'fast_float',
    licence: 'MIT',
    notice: 'Copyright The fast_float authors',
  },
  { name: 'fbjni', licence: 'Apache-2.0' },
  {
    name: 'fmt',
    licence: 'MIT',
    notice: 'Copyright Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly', licence: 'Apache-2.0' },
  {
    name: 'Fresco',
    licence: 'MIT',
    notice: 'Copyright Facebook, Inc. and its affiliates',
  },
  { name: 'glog', licence: 'BSD-3-Clause', notice: 'Copyright Google Inc.' },
  {
    name: 'Hermes',
    licence: 'MIT',
    notice: 'Copyright Meta Platforms, Inc. and affiliates',
  },
  { name: 'Kotlin', licence: 'Apache-2.0' },
  { name: 'OkHttp', licence: 'Apache-2.0' },
  { name: 'Okio', licence: 'Apache-2.0' },
  { name: 'SoLoader', licence: 'Apache-2.0' },
  {
    name: 'Yoga',
    licence: 'MIT',
    notice: 'Copyright Meta Platforms, Inc. and affiliates',
  },

  // @op-engineering/op-sqlite
  {
    name: 'OpenSSL',
    licence: 'Apache-2.0',
    notice: 'Copyright The OpenSSL Project Authors',
  },

  // @shopify/react-native-skia: its sources and the members of its prebuilt archives
  {
    name: 'css-color-parser-cpp',
    licence: 'MIT',
    notice: 'Copyright Dean McNamee. C++ port by Mapbox, Konstantin Käfer.',
  },
  {
    name: 'Expat',
    licence: 'MIT',
    notice:
      'Copyright Thai Open Source Software Center Ltd, Clark Cooper and the Expat maintainers',
  },
  {
    name: 'FreeType',
    licence: 'FTL',
    notice: 'This software is based in part on the work of the FreeType Team.',
  },
  {
    name: 'HarfBuzz',
    licence: 'MIT-Modern-Variant',
    notice:
      'Copyright Google, Inc., Ebrahim Byagowi, Facebook, Inc., Mozilla Foundation, Codethink Limited, Nokia Corporation, Keith Stribley, Martin Hosken and SIL International, Chris Wilson, Behdad Esfahbod, David Turner, Red Hat, Inc., Werner Lemberg, Igalia S.L., Matthias Clasen, Khaled Hosny and Adobe, Inc.',
  },
  { name: 'ICU', licence: 'Unicode-3.0' },
  { name: 'libgrapheme', licence: 'ISC', notice: 'Copyright Laslo Hunhold' },
  {
    name: 'libjpeg-turbo',
    licence: 'IJG',
    notice:
      'This software is based in part on the work of the Independent JPEG Group.',
  },
  { name: 'libpng', licence: 'libpng-2.0' },
  { name: 'libwebp', licence: 'BSD-3-Clause', notice: 'Copyright Google Inc.' },
  { name: 'PIEX', licence: 'Apache-2.0' },
  { name: 'Skia', licence: 'BSD-3-Clause', notice: 'Copyright Google Inc.' },
  {
    name: 'Wuffs',
    licence: 'Apache-2.0',
    notice: 'Copyright The Wuffs Authors',
  },
  {
    name: 'zlib',
    licence: 'Zlib',
    notice: 'Copyright Jean-loup Gailly and Mark Adler',
  },

  // react-native-blob-util
  { name: 'Apache Commons Lang', licence: 'Apache-2.0', notice: APACHE_NOTICE },

  // react-native-html-to-pdf
  {
    name: 'Bouncy Castle',
    licence: 'MIT',
    notice: 'Copyright The Legion of the Bouncy Castle Inc.',
  },
  { name: 'PdfBox-Android', licence: 'Apache-2.0', notice: APACHE_NOTICE },

  // react-native-pdf
  { name: 'AndroidPdfViewer', licence: 'Apache-2.0' },
  { name: 'Gson', licence: 'Apache-2.0' },
  {
    name: 'PDFium',
    licence: 'BSD-3-Clause',
    notice: 'Copyright The PDFium Authors',
  },
  {
    name: 'PdfiumAndroidKt',
    licence: 'Apache-2.0',
    notice: 'Copyright Bekket McClane, Bartosz Schiller and John Gray',
  },

  // react-native-screens
  { name: 'Material Components for Android', licence: 'Apache-2.0' },
];
