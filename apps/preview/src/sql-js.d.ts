// The inline build has the same interface as the default one, and needs no WebAssembly asset.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
