// Runs in the signer's browser.
/* global document, location, devicePixelRatio */
const getElement = (id) => document.getElementById(id);
const importVendorScript = (name) => import(`./vendor/${name}`);

const requestElement = getElement('request');
const errorMessages = JSON.parse(requestElement.dataset.errorMessages);
let hasViewedFile = false;

/** Downloads the file once and returns its bytes, so that the hashed bytes are those that the signer sees. */
async function showFile() {
  const response = await fetch(requestElement.dataset.downloadUrl);
  if (!response.ok) {
    throw new Error(`download responded with status ${response.status}`);
  }
  const blob = await response.blob();
  const blobUrl = URL.createObjectURL(blob);
  for (const link of [getElement('open-link'), getElement('save-link')]) {
    link.href = blobUrl;
    link.hidden = false;
    link.addEventListener('click', () => (hasViewedFile = true));
  }
  if (blob.type.startsWith('image/')) {
    const image = getElement('file-image');
    image.addEventListener('load', () => {
      image.hidden = false;
      hasViewedFile = true;
    });
    image.src = blobUrl;
  }
  return new Uint8Array(await blob.arrayBuffer());
}

function createSignaturePad(SignaturePad) {
  const canvas = document.querySelector('canvas');
  const signaturePad = new SignaturePad(canvas);
  let canvasWidth;

  // Resizing clears a canvas. A phone also fires resize when its address bar hides, with the width unchanged.
  function resizeCanvas() {
    if (canvas.offsetWidth !== canvasWidth) {
      canvasWidth = canvas.offsetWidth;
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext('2d').scale(devicePixelRatio, devicePixelRatio);
      signaturePad.clear();
    }
  }

  resizeCanvas();
  globalThis.addEventListener('resize', resizeCanvas);
  getElement('clear-button').addEventListener('click', () => signaturePad.clear());
  return signaturePad;
}

function showError(form, message) {
  form.querySelector('[role=alert]').textContent = message;
}

async function submitResponse(form, { path, body, successMessage }) {
  const button = form.querySelector('[type=submit]');
  button.disabled = true;
  showError(form, '');
  try {
    const response = await fetch(path + location.search, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (response.ok) {
      requestElement.hidden = true;
      getElement('status').textContent = successMessage;
    } else {
      showError(form, errorMessages[(await response.json()).error] ?? 'Something went wrong. Try again.');
    }
  } catch {
    showError(form, 'The server cannot be reached. Check your connection and try again.');
  } finally {
    button.disabled = false;
  }
}

function submitSignature(form, signaturePad, sha256) {
  if (!hasViewedFile) {
    showError(form, 'Open and read the document before you sign it.');
  } else if (signaturePad.isEmpty()) {
    showError(form, errorMessages.empty_signature);
  } else {
    submitResponse(form, {
      path: 'sign/confirm',
      body: { sha256, pngBase64: signaturePad.toDataURL().split(',')[1] },
      successMessage: 'Thank you. You have signed this document. Save a copy now, because this link works only once.',
    });
  }
}

async function initialisePage() {
  const [fileBytes, { default: SignaturePad }, { sha256 }, { bytesToHex }] = await Promise.all([
    showFile(),
    importVendorScript('signature-pad.js'),
    importVendorScript('hashes/sha2.js'),
    importVendorScript('hashes/utils.js'),
  ]);
  const fileHash = bytesToHex(sha256(fileBytes));
  getElement('status').textContent = '';
  requestElement.hidden = false;
  const signaturePad = createSignaturePad(SignaturePad);

  getElement('sign-form').addEventListener('submit', (event) => {
    event.preventDefault();
    submitSignature(event.target, signaturePad, fileHash);
  });
  getElement('decline-form').addEventListener('submit', (event) => {
    event.preventDefault();
    submitResponse(event.target, {
      path: 'sign/decline',
      body: { reason: getElement('reason').value },
      successMessage: 'You have declined this document. The sender can see your reason.',
    });
  });
}

initialisePage().catch((error) => {
  getElement('status').textContent = 'The document could not be loaded. Check your connection and reload this page.';
  throw error;
});
