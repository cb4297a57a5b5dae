const EVENTS = ['online', 'offline'];

export const network = {
  // The browser's word is only a cue to look: a server on this computer needs no network.
  watch(serverUrl, onChange) {
    let latestProbe;
    async function probe() {
      const thisProbe = fetch(`${serverUrl}/health`, {cache: 'no-store'}).catch(
        () => null,
      );
      latestProbe = thisProbe;
      const response = await thisProbe;
      if (thisProbe === latestProbe) {
        onChange(response?.ok === true);
      }
    }

    EVENTS.forEach(event => window.addEventListener(event, probe));
    return () => {
      latestProbe = undefined;
      EVENTS.forEach(event => window.removeEventListener(event, probe));
    };
  },
};
