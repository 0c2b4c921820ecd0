import type { DocumentDetail } from '@company-manager/contract';
import { View } from 'react-native';
import { ActionButton } from '../../components/action-button';
import { Notice } from '../../components/notice';
import { ProgressBar } from '../../components/progress-bar';
import { SecondaryText } from '../../components/text';
import { useServices } from '../../services/context';
import { spacing } from '../../theme';
import { FilePicker } from './file-picker';
import { openDocumentFile, useAttachFile, useDocumentUpload, type DocumentUpload } from './queries';

function UploadProgress({ file, progress }: DocumentUpload) {
  return (
    <View style={{ gap: spacing.sm }}>
      <SecondaryText>{`Uploading ${file.name}: ${Math.round(progress * 100)}%`}</SecondaryText>
      <ProgressBar label="Upload progress" progress={progress} />
    </View>
  );
}

/** Opens the document's file, or shows what is needed to give it one. */
export function FilePanel({ document }: { document: DocumentDetail }) {
  const services = useServices();
  const upload = useDocumentUpload(document.id);
  const attachFile = useAttachFile();

  if (upload?.errorMessage && !document.sentBy) {
    return (
      <>
        <Notice tone="error" message={`${upload.file.name} was not uploaded. ${upload.errorMessage}`} />
        <ActionButton label="Retry" icon="refresh" onPress={() => attachFile(document.id, upload.file)} />
        <FilePicker label="Or choose another file" onPick={(file) => void attachFile(document.id, file)} />
      </>
    );
  }
  if (upload && !upload.errorMessage) {
    return <UploadProgress {...upload} />;
  }
  if (!document.fileKey) {
    return <FilePicker label="Add the file" onPick={(file) => void attachFile(document.id, file)} />;
  }
  return (
    <ActionButton
      label="Open document"
      icon="file-eye-outline"
      variant="secondary"
      onPress={() => openDocumentFile(services, document.id)}
    />
  );
}
