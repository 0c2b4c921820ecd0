import type { Company, DocumentDetail } from '@company-manager/contract';
import { html, renderPrintablePage } from '../../formatting/html';
import type { Formatters } from '../../formatting/use-formatters';
import { formatResponseMethod } from './document-text';

interface Certificate {
  company: Company;
  document: DocumentDetail;
  imageUriById: Record<string, string>;
}

export function renderCertificate({ company, document, imageUriById }: Certificate, formatters: Formatters): string {
  const signerRows = document.signatures.map(
    (signature) =>
      html`<tr style="break-inside: avoid">
        <td><b>${signature.signerName}</b><br />${formatResponseMethod(signature)}</td>
        <td>${signature.signedAt && formatters.formatDateTime(signature.signedAt)}</td>
        <td><img src="${imageUriById[signature.id]}" alt="Signature" width="160" /></td>
      </tr>`,
  );
  return renderPrintablePage(
    document.title,
    html`<p>${company.name} · Signing certificate</p>
      <h1>${document.title}</h1>
      <p>SHA-256 of the signed file:<br /><code style="word-break: break-all">${document.sha256}</code></p>
      <table>
        <tr>
          <th>Signer</th>
          <th>Time (${formatters.timeZone})</th>
          <th>Signature</th>
        </tr>
        ${signerRows}
      </table>`,
  );
}
