// The asm.js build has the same interface as the default one, and needs no WebAssembly asset.
declare module 'sql.js/dist/sql-asm-memory-growth.js' {
  export { default } from 'sql.js';
}
