import type { DocumentSummary, Signature } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { DocumentDetailScreen } from './document-detail-screen';
import { DocumentFormScreen } from './document-form-screen';
import { DocumentListScreen } from './document-list-screen';
import { SendDocumentScreen } from './send-document-screen';
import { SignDocumentScreen } from './sign-document-screen';

export type DocumentsParamList = {
  DocumentList: { awaitingMySignature?: boolean; expiresSoon?: boolean } | undefined;
  DocumentDetail: { id: string };
  DocumentForm: { document: DocumentSummary } | undefined;
  SendDocument: { document: DocumentSummary };
  /** `signature` is the viewer's own, or that of a contact who signs in person. */
  SignDocument: { document: DocumentSummary; signature: Signature };
};

export const documentsFeature: Feature<DocumentsParamList> = {
  screens: {
    DocumentList: { title: 'Documents', component: DocumentListScreen },
    DocumentDetail: { title: 'Document', component: DocumentDetailScreen },
    DocumentForm: { title: 'New document', component: DocumentFormScreen },
    SendDocument: { title: 'Send for signing', component: SendDocumentScreen },
    SignDocument: { title: 'Sign', component: SignDocumentScreen },
  },
  menuItems: [
    {
      group: 'Company',
      title: 'Documents',
      icon: 'file-sign',
      // Employees and agents have a Documents tab.
      isVisible: ({ role }) => role !== 'employee' && role !== 'agent',
      openScreen: (navigation) => navigation.navigate('DocumentList'),
    },
  ],
};
