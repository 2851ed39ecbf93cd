import { getFileType } from '../src/services/fileTypes';

const SHEET_STYLE = `
  box-sizing: border-box; width: 100%; max-width: 480px; margin: auto auto 0; padding: 20px;
  border: 0; border-radius: 20px 20px 0 0; display: grid; gap: 12px; overflow-wrap: anywhere;
  color-scheme: light dark; font: 15px system-ui;`;
const CONTROL_STYLE = `
  display: grid; place-items: center; min-height: 48px; border: 1px solid; border-radius: 12px;
  background: none; color: inherit; font: inherit; text-decoration: none;`;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function createDownloadLink({ fileName, uri }) {
  return createElement('a', {
    href: uri,
    download: fileName,
    textContent: 'Download',
    style: CONTROL_STYLE,
  });
}

/** Opens a dialog in the place of the phone's share sheet, and resolves when it closes. */
function shareFile(file) {
  const dialog = createElement('dialog', { ariaLabel: 'Share sheet', style: SHEET_STYLE });
  dialog.append(
    createElement('strong', { textContent: file.fileName }),
    createElement('span', { textContent: 'A phone shows its share sheet here.' }),
    createDownloadLink(file),
    createElement('button', {
      textContent: 'Cancel',
      style: CONTROL_STYLE,
      onclick: () => dialog.close(),
    }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

/** A stand-in for src/services/sharing.js that offers files as downloads. */
export const browserSharing = {
  shareFile,

  shareText({ fileName, text }) {
    const blob = new Blob([text], { type: getFileType(fileName).mimeType });
    return shareFile({ fileName, uri: URL.createObjectURL(blob) });
  },

  async saveFile(file) {
    createDownloadLink(file).click();
    return true;
  },
};
