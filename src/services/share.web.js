const DOWNLOAD_START_MS = 60_000;

function download(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

// Decoded here, since the page's content policy lets `fetch` reach only our server.
const bytesOf = dataUri =>
  Uint8Array.from(atob(dataUri.split(',')[1]), byte => byte.charCodeAt(0));

export const share = {
  async file({name, mimeType, text}) {
    download(new File([text], name, {type: mimeType}));
  },

  /** Opens the system's share sheet where the browser has one, and else downloads. */
  async image({name, uri}) {
    const file = new File([bytesOf(uri)], name, {type: 'image/png'});
    try {
      await navigator.share({files: [file]});
    } catch (error) {
      const wasCancelled = error.name === 'AbortError';
      if (!wasCancelled) {
        download(file);
      }
    }
  },
};
