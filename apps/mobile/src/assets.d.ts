/** Metro resolves an asset import to a numeric module id on phones and to a URL descriptor on the web. */
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}
