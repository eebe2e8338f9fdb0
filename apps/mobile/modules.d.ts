declare module '*.po' {
  export const messages: import('@lingui/core').Messages;
}

declare module '*.webp' {
  const asset: number;
  export default asset;
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}

declare module '*.css';
