export function downloadFile({name, mimeType, bytes}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  link.download = name;
  link.click();
}

/** Opens the browser's file chooser. Resolves with `{name, bytes}`, or null if it is cancelled. */
export async function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const [file] = input.files;
  return file
    ? {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())}
    : null;
}
