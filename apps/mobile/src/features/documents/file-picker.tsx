import { ApiError, MAX_FILE_BYTES } from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { Chip } from '../../components/chip';
import { FieldFrame } from '../../components/form/field-frame';
import type { IconName } from '../../components/icon';
import { useExclusiveAction } from '../../components/use-exclusive-action';
import { CameraPermissionError, type FileSource, type LocalFile } from '../../device/files';
import { useServices } from '../../services/context';
import { layout } from '../../theme';

const FILE_SOURCES: { source: FileSource; label: string; icon: IconName }[] = [
  { source: 'pdf', label: 'PDF', icon: 'file-document-outline' },
  { source: 'photo', label: 'Photo', icon: 'image-outline' },
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
];
const CAMERA_PERMISSION_MESSAGE = "Allow camera access in your phone's settings, or choose a photo.";

interface FilePickerProps {
  label: string;
  hint?: string;
  onPick: (file: LocalFile) => void;
}

export function FilePicker({ onPick, ...frameProps }: FilePickerProps) {
  const { files } = useServices().adapters;
  const { runExclusively } = useExclusiveAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickFile(source: FileSource) {
    setErrorMessage(undefined);
    try {
      const file = await files.pickFile(source);
      if (!file) {
        return;
      }
      if (file.sizeBytes > MAX_FILE_BYTES.document) {
        throw new ApiError('payload_too_large', { limitBytes: MAX_FILE_BYTES.document });
      }
      onPick(file);
    } catch (error) {
      setErrorMessage(error instanceof CameraPermissionError ? CAMERA_PERMISSION_MESSAGE : getErrorMessage(error));
    }
  }

  return (
    <FieldFrame {...frameProps} error={errorMessage}>
      <View style={layout.chipRow}>
        {FILE_SOURCES.map(({ source, ...chipProps }) => (
          <Chip key={source} {...chipProps} onPress={() => runExclusively(() => pickFile(source))} />
        ))}
      </View>
    </FieldFrame>
  );
}
