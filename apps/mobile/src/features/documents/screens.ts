import type { Feature } from '../../navigation/types';

export type DocumentsParamList = Record<never, undefined>;

export const documentsFeature: Feature<DocumentsParamList> = { screens: {}, menuItems: [] };
