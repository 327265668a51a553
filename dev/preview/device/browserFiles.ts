import type { OutgoingFile } from '../../../src/services/files';
import type { FakeFiles } from '../../fakeFiles';

/** Makes `files` download what is shared and pick from the computer. */
export function connectBrowserFiles(files: FakeFiles): void {
  const { shareFiles, pickFile } = files;
  files.shareFiles = async outgoingFiles => {
    const result = await shareFiles(outgoingFiles);
    if (result === 'shared') {
      outgoingFiles.forEach(downloadFile);
    }
    return result;
  };
  files.pickFile = async options => {
    const file = await openFileChooser();
    if (file !== undefined) {
      const content = new Uint8Array(await file.arrayBuffer());
      files.queuePickedFile({ name: file.name, content });
    }
    return pickFile(options);
  };
}

function downloadFile({ name, mimeType, content }: OutgoingFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([content as BlobPart], { type: mimeType }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}
