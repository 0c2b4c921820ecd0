import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from '../adapters';

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) {
        throw error;
      }
    }
  },

  async sharePdf(html, title) {
    const { uri } = await printToFileAsync({ html });
    const namedFile = new File(Paths.cache, `${title.replace(/[/\\:*?"<>|#%]/g, '-').slice(0, 60)}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
  },
};
