// Browsers need no Intl polyfills.
export {};
