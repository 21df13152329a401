// Safari reads the object URL some time after the click.
const OBJECT_URL_LIFETIME_MS = 60_000;

async function saveFile({ fileName, mediaType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

async function shareText(text) {
  try {
    await navigator.share({ text });
  } catch (error) {
    // AbortError means that the user closed the share sheet.
    if (error.name !== 'AbortError') throw error;
  }
}

export const createSharing = () => ({
  saveFile,
  shareText: navigator.share ? shareText : null,
  copyText: (text) => navigator.clipboard.writeText(text),
});
