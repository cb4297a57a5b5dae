const DOWNLOAD_START_MS = 60_000;

function save(href, name = '') {
  Object.assign(document.createElement('a'), {href, download: name}).click();
}

function download(file) {
  const href = URL.createObjectURL(file);
  save(href, file.name);
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export const share = {
  download: async url => save(url),

  async file({name, mimeType, text}) {
    download(new File([text], name, {type: mimeType}));
  },

  /** Opens the system's share sheet where the browser has one, and else downloads. */
  async image({name, uri}) {
    const picture = await (await fetch(uri)).blob();
    const file = new File([picture], name, {type: picture.type});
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
