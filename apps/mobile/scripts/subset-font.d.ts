// The package has no types, and the community's lack `keepFeatures`.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    characters: string,
    options: { targetFormat: 'woff2' | 'sfnt'; keepFeatures: string[] },
  ): Promise<Buffer>;
}
