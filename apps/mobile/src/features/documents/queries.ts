import type { DocumentDetail } from '@company-manager/contract';
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { getErrorMessage } from '../../api/error-messages';
import { useRouteMutation } from '../../api/hooks';
import type { LocalFile } from '../../device/files';
import type { AppServices } from '../../services/app-services';
import { useServices } from '../../services/context';
import { downloadFile, uploadFile } from '../../services/file-transfers';

export interface DocumentUpload {
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
}

// Uploads by document id. An upload continues after the user leaves the screen that started it.
const useUploadStore = create<Record<string, DocumentUpload | undefined>>(() => ({}));

/** Returns the document's running or failed upload. */
export function useDocumentUpload(documentId: string): DocumentUpload | undefined {
  return useUploadStore((uploadById) => uploadById[documentId]);
}

/** Returns the function that uploads a file and attaches it to a draft. `useDocumentUpload` reports its failure. */
export function useAttachFile(): (documentId: string, file: LocalFile) => Promise<void> {
  const services = useServices();
  const updateDocument = useRouteMutation('updateDocument');
  return async (documentId, file) => {
    const setUpload = (upload: DocumentUpload | undefined) => useUploadStore.setState({ [documentId]: upload });
    setUpload({ file, progress: 0 });
    try {
      const fileKey = await uploadFile(services, file, 'document', (progress) => setUpload({ file, progress }));
      await updateDocument.mutateAsync({ params: { id: documentId }, body: { fileKey } });
      setUpload(undefined);
    } catch (error) {
      setUpload({ file, progress: 0, errorMessage: getErrorMessage(error) });
    }
  };
}

/** Downloads a document's file and opens it in the system's viewer. Returns the hash of the shown bytes. */
export async function openDocumentFile(services: AppServices, documentId: string): Promise<string> {
  const download = await services.api.callRoute('getDocumentFile', { params: { id: documentId } });
  const file = await downloadFile(services, download);
  const sha256 = await services.adapters.files.hashFile(file);
  await services.adapters.files.previewFile(file, download.mimeType);
  return sha256;
}

/** Returns each drawn signature as a data URI, by signature id. */
export async function fetchSignatureImages({ api }: AppServices, documentId: string): Promise<Record<string, string>> {
  const { images } = await api.callRoute('getSignatureImages', { params: { id: documentId } });
  return Object.fromEntries(images.map((image) => [image.signatureId, `data:image/png;base64,${image.pngBase64}`]));
}

/** Its key is outside the offline cache, so that the images are not saved on the phone. */
export function useSignatureImagesQuery({ id, signatures }: DocumentDetail) {
  const services = useServices();
  const signedCount = signatures.filter(({ status }) => status === 'signed').length;
  return useQuery({
    queryKey: ['signatureImages', id, signedCount],
    queryFn: () => fetchSignatureImages(services, id),
    enabled: signedCount > 0,
    gcTime: 0,
  });
}
