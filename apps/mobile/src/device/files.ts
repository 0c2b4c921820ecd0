export type FilesAdapter = object;
